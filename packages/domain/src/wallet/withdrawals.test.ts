import { describe, expect, it } from 'vitest';
import { calculateWithdrawal, getWithdrawalErrorCode } from './withdrawals';

const UNSORTED_BANDS = [
  { minAmountTzs: 5_000, feeTzs: 234 },
  { minAmountTzs: 20_000, feeTzs: 700 },
  { minAmountTzs: 1_000, feeTzs: 72 },
];

describe('calculateWithdrawal', () => {
  it.each([
    [1_000, 72, 928],
    [19_999, 234, 19_765],
    [20_000, 700, 19_300],
  ])('splits %i into a fee of %i and a net of %i', (grossTzs, feeTzs, netTzs) => {
    expect(calculateWithdrawal(grossTzs, UNSORTED_BANDS)).toEqual({ grossTzs, feeTzs, netTzs });
  });

  it('charges no fee without bands', () => {
    expect(calculateWithdrawal(20_000, []).feeTzs).toBe(0);
  });
});

describe('getWithdrawalErrorCode', () => {
  it.each([
    [999, 'withdrawalBelowMinimum'],
    [1_000, null],
    [20_000, null],
    [20_001, 'insufficientBalance'],
  ])('answers %i from 20,000 with %s', (amountTzs, errorCode) => {
    expect(getWithdrawalErrorCode(calculateWithdrawal(amountTzs, UNSORTED_BANDS), 20_000)).toBe(errorCode);
  });

  it('refuses an amount that the fee consumes', () => {
    expect(getWithdrawalErrorCode({ grossTzs: 1_000, feeTzs: 1_000, netTzs: 0 }, 20_000)).toBe(
      'withdrawalBelowFee',
    );
  });
});
