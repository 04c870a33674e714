import { describe, expect, it } from 'vitest';
import { getDayKey, getWholeMinutesUntil } from './time';

describe('getDayKey', () => {
  it.each([
    ['2026-12-31T20:59:59.999Z', '2026-12-31'],
    ['2026-12-31T21:00:00.000Z', '2027-01-01'],
  ])('gives %s the East Africa day %s', (instant, expectedKey) => {
    expect(getDayKey(new Date(instant))).toBe(expectedKey);
  });
});

describe('getWholeMinutesUntil', () => {
  const deadline = new Date('2027-01-03T09:00:00.000Z');

  it.each([
    ['2027-01-01T09:00:00.001Z', 2_879],
    ['2027-01-03T08:59:00.000Z', 1],
    ['2027-01-03T08:59:00.001Z', 0],
    ['2027-01-03T09:05:00.000Z', 0],
  ])('returns at %s %i minutes', (now, expectedMinutes) => {
    expect(getWholeMinutesUntil(deadline, new Date(now))).toBe(expectedMinutes);
  });
});
