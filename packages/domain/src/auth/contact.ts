import { z } from 'zod';
import { createInputSchema, normalizeInput, type ParseResult } from '../common';

export const TANZANIA_CALLING_CODE = '+255';
const MAX_EMAIL_LENGTH = 254;

// Operators receive new prefixes often, so any nine digits that start with 6 or 7 are a mobile number.
const TANZANIAN_MOBILE_NUMBER = /^(?:(?:\+|00)?255)?0?([67]\d{8})$/;
const FOREIGN_NUMBER = /^(?:\+|00)(?!255)\d{7,15}$/;

export interface Contact {
  kind: 'phone' | 'email';
  /** An E.164 number or a lower-case e-mail address. */
  address: string;
}

/** Parses a Tanzanian mobile number to E.164. */
export function parsePhoneNumber(input: string): ParseResult<string> {
  const compactInput = normalizeInput(input)
    .replace(/^tel:/i, '')
    .replace(/[\s().-]/g, '');
  const nationalNumber = TANZANIAN_MOBILE_NUMBER.exec(compactInput)?.[1];
  if (nationalNumber) return { ok: true, value: `${TANZANIA_CALLING_CODE}${nationalNumber}` };
  return { ok: false, errorCode: FOREIGN_NUMBER.test(compactInput) ? 'phoneNotTanzanian' : 'phoneInvalid' };
}

function parseEmailAddress(text: string): ParseResult<string> {
  // Mail apps copy an address as `Name <address>` or `mailto:address`.
  const address = (/<([^<>]+)>$/.exec(text)?.[1] ?? text).toLowerCase().replace(/^mailto:/, '');
  const isValid = address.length <= MAX_EMAIL_LENGTH && z.email().safeParse(address).success;
  return isValid ? { ok: true, value: address } : { ok: false, errorCode: 'emailInvalid' };
}

export function parseContact(input: string): ParseResult<Contact> {
  const text = normalizeInput(input);
  if (text === '') return { ok: false, errorCode: 'contactRequired' };
  const kind = !text.includes('@') && /^(?:tel:|[+(\d])/i.test(text) ? 'phone' : 'email';
  const result = kind === 'phone' ? parsePhoneNumber(text) : parseEmailAddress(text);
  return result.ok ? { ok: true, value: { kind, address: result.value } } : result;
}

export const contactInputSchema = createInputSchema(parseContact);

/** Formats a phone number as `+255 754 123 456`; an e-mail address is unchanged. */
export function formatContact({ kind, address }: Contact): string {
  return kind === 'phone' ? address.replace(/(\d{3})(?=\d)/g, '$1 ') : address;
}
