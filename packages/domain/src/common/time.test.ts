import { describe, expect, it } from 'vitest';
import { getDayKey } from './time';

describe('getDayKey', () => {
  it.each([
    ['2026-12-31T20:59:59.999Z', '2026-12-31'],
    ['2026-12-31T21:00:00.000Z', '2027-01-01'],
  ])('gives %s the East Africa day %s', (instant, expectedKey) => {
    expect(getDayKey(new Date(instant))).toBe(expectedKey);
  });
});
