import isLuhnValid from 'fast-luhn';
import { parsePhoneNumber, TANZANIA_CALLING_CODE } from '../auth';
import { normalizeInput, type ParseResult } from '../common';
import { MOBILE_NETWORKS, type MobileNetwork, type PayoutKind } from './payoutMethods';

const NETWORK_PREFIXES: Record<MobileNetwork, string[]> = {
  mpesa: ['72', '74', '75', '76', '79'],
  mixx: ['65', '67', '70', '71', '77'],
  airtelMoney: ['60', '66', '68', '69', '78'],
  haloPesa: ['61', '62', '63'],
  tPesa: ['73'],
  azamPesa: [],
};

/** Returns the network that issued the number. Numbers are portable, so this is only a preselection. */
export function suggestMobileNetwork(input: string): MobileNetwork | null {
  const phoneNumber = parsePhoneNumber(input);
  if (!phoneNumber.ok) return null;
  const hasPrefix = (prefix: string) => phoneNumber.value.startsWith(`${TANZANIA_CALLING_CODE}${prefix}`);
  return MOBILE_NETWORKS.find((network) => NETWORK_PREFIXES[network].some(hasPrefix)) ?? null;
}

/** The error codes of `parsePhoneNumber` advise signing in by e-mail, so a payout has its own. */
export function parseMobileMoneyNumber(input: string): ParseResult<string> {
  const result = parsePhoneNumber(input);
  return result.ok ? result : { ok: false, errorCode: 'payoutPhoneInvalid' };
}

function removeSeparators(input: string): string {
  return normalizeInput(input).replace(/[\s./-]/g, '');
}

export function parseBankAccountNumber(input: string): ParseResult<string> {
  const value = removeSeparators(input).toUpperCase();
  const isValid = /^[A-Z\d]{8,20}$/.test(value) && /\d/.test(value);
  return isValid ? { ok: true, value } : { ok: false, errorCode: 'bankAccountInvalid' };
}

export function parseCardNumber(input: string): ParseResult<string> {
  const value = removeSeparators(input);
  const isValid = /^[1-9]\d{12,18}$/.test(value) && isLuhnValid(value);
  return isValid ? { ok: true, value } : { ok: false, errorCode: 'cardNumberInvalid' };
}

/** Returns the last characters of `accountNumber`, which are all that is ever stored or shown. */
export function getAccountSuffix(kind: PayoutKind, accountNumber: string): string {
  return accountNumber.slice(kind === 'mobileMoney' ? -3 : -4);
}
