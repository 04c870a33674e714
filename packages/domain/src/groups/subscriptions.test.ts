import { describe, expect, it } from 'vitest';
import { getDayKey } from '../common';
import { calculatePaidPeriod } from './subscriptions';

describe('calculatePaidPeriod', () => {
  it.each([
    ['2027-01-31T12:00:00+03:00', 1, '2027-02-28'],
    ['2027-01-31T12:00:00+03:00', 2, '2027-03-31'],
    ['2028-01-31T12:00:00+03:00', 1, '2028-02-29'],
    ['2027-02-28T22:00:00Z', 1, '2027-04-01'],
  ])('from %s with paidMonthCount %i is paid until %s', (acceptedAt, paidMonthCount, expectedDay) => {
    expect(getDayKey(calculatePaidPeriod(new Date(acceptedAt), paidMonthCount).paidUntil)).toBe(expectedDay);
  });

  it('ends access at the East Africa midnight after the paidUntil day', () => {
    const { accessEndsAt } = calculatePaidPeriod(new Date('2027-01-04T10:00:00+03:00'), 1);

    expect(accessEndsAt).toEqual(new Date('2027-02-05T00:00:00+03:00'));
  });
});
