import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateAmountChange, calculateFeeTzs, formatTzs } from './money';

describe('calculateFeeTzs', () => {
  it.each([
    [5_000, 750],
    [3_330, 500],
    [3_329, 499],
    [0, 0],
  ])('charges a gross of %i a fee of %i at 1,500 basis points', (grossTzs, expectedFeeTzs) => {
    expect(calculateFeeTzs(grossTzs, 1_500)).toBe(expectedFeeTzs);
  });
});

describe('calculateAmountChange', () => {
  it('debits 4,250 for a full refund of 5,000', () => {
    expect(calculateAmountChange(5_000, 0, 1_500)).toEqual({
      grossTzs: -5_000,
      feeTzs: -750,
      netTzs: -4_250,
    });
  });

  it('sums to zero after a payment is refunded in two parts', () => {
    fc.assert(
      fc.property(
        fc.nat(1_000_000),
        fc.nat(1_000_000),
        fc.nat(10_000),
        (firstTzs, secondTzs, feeBasisPoints) => {
          const payment = calculateAmountChange(0, firstTzs + secondTzs, feeBasisPoints);
          const firstRefund = calculateAmountChange(firstTzs + secondTzs, secondTzs, feeBasisPoints);
          const secondRefund = calculateAmountChange(secondTzs, 0, feeBasisPoints);

          expect(payment.netTzs + firstRefund.netTzs + secondRefund.netTzs).toBe(0);
        },
      ),
    );
  });
});

describe('formatTzs', () => {
  it('groups thousands', () => {
    expect(formatTzs(12_345_678)).toBe('TSh\u00A012,345,678');
  });

  it('puts the minus sign before the currency', () => {
    expect(formatTzs(-4_250)).toBe('−TSh\u00A04,250');
  });
});
