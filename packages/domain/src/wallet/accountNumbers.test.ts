import { describe, expect, it } from 'vitest';
import { parseBankAccountNumber, parseCardNumber, suggestMobileNetwork } from './accountNumbers';

describe('suggestMobileNetwork', () => {
  it.each([
    ['0754 123 456', 'mpesa'],
    ['+255 (0)713-123-456', 'mixx'],
    ['255684123456', 'airtelMoney'],
    ['621123456', 'haloPesa'],
    ['0731 123 456', 'tPesa'],
    ['0641 123 456', null],
    ['0754', null],
  ])('maps %s to %s', (input, expectedNetwork) => {
    expect(suggestMobileNetwork(input)).toBe(expectedNetwork);
  });
});

describe('parseBankAccountNumber', () => {
  it.each([
    ['01J1 0234 56700', '01J1023456700'],
    ['01j1023456700', '01J1023456700'],
    ['015-0123456', '0150123456'],
    ['\u202A015\u20110123\u00A0456\u202C', '0150123456'],
  ])('parses %s', (input, value) => {
    expect(parseBankAccountNumber(input)).toEqual({ ok: true, value });
  });

  it.each(['', '1234567', '1'.repeat(21), 'Amina Mwakyusa', '0150123456#'])('refuses "%s"', (input) => {
    expect(parseBankAccountNumber(input)).toEqual({ ok: false, errorCode: 'bankAccountInvalid' });
  });
});

describe('parseCardNumber', () => {
  it.each(['4111 1111 1111 1111', '4111-1111-1111-1111'])('parses %s', (input) => {
    expect(parseCardNumber(input)).toEqual({ ok: true, value: '4111111111111111' });
  });

  it.each(['', '4111 1111 1111 1112', '4242', '0000 0000 0000 0000'])('refuses "%s"', (input) => {
    expect(parseCardNumber(input)).toEqual({ ok: false, errorCode: 'cardNumberInvalid' });
  });
});
