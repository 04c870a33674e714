import { createInputSchema, normalizeInput, type ParseResult } from '../common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const RESEND_INTERVAL_SECONDS = 30;

/** Extracts the code from typed digits, from `123 456`, or from a pasted message that holds one code. */
export function parseSignInCode(input: string): ParseResult<string> {
  const digitGroups = normalizeInput(input).replace(/[\s-]/g, '').match(/\d+/g) ?? [];
  const [code, ...otherCodes] = digitGroups.filter((digits) => digits.length === SIGN_IN_CODE_LENGTH);
  return code && otherCodes.length === 0
    ? { ok: true, value: code }
    : { ok: false, errorCode: 'codeInvalid' };
}

export const signInCodeInputSchema = createInputSchema(parseSignInCode);
