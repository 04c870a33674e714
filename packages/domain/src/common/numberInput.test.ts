import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatTzs } from './money';
import { parseAmountTzs, parseWholeNumber } from './numberInput';

describe('parseAmountTzs', () => {
  it.each([
    '5000',
    '5,000',
    '5 000',
    '5,000/=',
    'TSh 5,000',
    'Tshs. 5,000/-',
    'TZS 5000',
    '5,000.00',
    'tsh5000',
    'TSHS 5,000',
    '5000 TZS',
    'Sh. 5,000 /=',
    '5, 000',
    ' 5000\n',
    '5\u00A0000',
    '5\u202F000',
    '\u202A5,000\u202C',
    '５０００',
  ])('parses %j as 5000', (input) => {
    expect(parseAmountTzs(input)).toEqual({ ok: true, value: 5_000 });
  });

  it.each([
    ['5.000', 'amountAmbiguousSeparator'],
    ['5,5', 'amountAmbiguousSeparator'],
    ['50,00', 'amountAmbiguousSeparator'],
    ['0,500', 'amountAmbiguousSeparator'],
    ['1.000.000', 'amountAmbiguousSeparator'],
    ['5000.50', 'amountFractional'],
    ['-5000', 'amountNegative'],
    ['TSh \u22125,000', 'amountNegative'],
    ['1e4', 'amountInvalid'],
    ['5k', 'amountInvalid'],
    ['KSh 5000', 'amountInvalid'],
    ['99999999999999999999', 'amountInvalid'],
    ['  ', 'amountRequired'],
  ])('rejects %j with %s', (input, errorCode) => {
    expect(parseAmountTzs(input)).toEqual({ ok: false, errorCode });
  });

  it('parses every amount that formatTzs displays', () => {
    fc.assert(
      fc.property(fc.nat(), (amountTzs) => {
        expect(parseAmountTzs(formatTzs(amountTzs))).toEqual({ ok: true, value: amountTzs });
      }),
    );
  });
});

describe('parseWholeNumber', () => {
  it('ignores surrounding whitespace', () => {
    expect(parseWholeNumber(' 15 ')).toEqual({ ok: true, value: 15 });
  });

  it.each(['7.5', '-5', '1e1', 'ten'])('rejects %j', (input) => {
    expect(parseWholeNumber(input)).toEqual({ ok: false, errorCode: 'numberInvalid' });
  });
});
