import { describe, expect, it } from 'vitest';
import { getBookingStatus } from './bookingStatus';
import { ALWAYS_OPEN_SLOTS } from './slots';

const MONDAY_EVENING = new Date('2027-01-11T19:00:00+03:00');

describe('getBookingStatus', () => {
  it('reports paused inside opening hours', () => {
    expect(getBookingStatus(true, ALWAYS_OPEN_SLOTS, MONDAY_EVENING)).toEqual({ kind: 'paused' });
  });

  it('reports closed outside opening hours', () => {
    expect(getBookingStatus(false, [], MONDAY_EVENING)).toEqual({ kind: 'closed' });
  });

  it('reports the end of the current slot', () => {
    const slots = [{ weekday: 1, startMinute: 1_080, endMinute: 1_260 }];

    expect(getBookingStatus(false, slots, MONDAY_EVENING)).toEqual({ kind: 'open', closingMinute: 1_260 });
  });

  it('follows an overnight range past midnight', () => {
    const slots = [
      { weekday: 1, startMinute: 1_080, endMinute: 1_440 },
      { weekday: 2, startMinute: 0, endMinute: 120 },
    ];

    expect(getBookingStatus(false, slots, MONDAY_EVENING)).toEqual({ kind: 'open', closingMinute: 120 });
  });

  it('has no closing time when every hour is open', () => {
    expect(getBookingStatus(false, ALWAYS_OPEN_SLOTS, MONDAY_EVENING)).toEqual({
      kind: 'open',
      closingMinute: null,
    });
  });
});
