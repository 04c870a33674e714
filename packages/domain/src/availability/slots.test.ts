import { describe, expect, it } from 'vitest';
import { addOpeningHours, isWithinAvailability } from './slots';

const MONDAY_MORNING = { weekday: 1, startMinute: 540, endMinute: 720 };

describe('isWithinAvailability', () => {
  it('includes the start minute', () => {
    expect(isWithinAvailability([MONDAY_MORNING], new Date('2027-01-11T09:00:00+03:00'))).toBe(true);
  });

  it('excludes the end minute', () => {
    expect(isWithinAvailability([MONDAY_MORNING], new Date('2027-01-11T12:00:00+03:00'))).toBe(false);
  });

  it('takes the weekday from East Africa Time', () => {
    const slots = [{ weekday: 1, startMinute: 0, endMinute: 120 }];

    expect(isWithinAvailability(slots, new Date('2027-01-10T22:00:00Z'))).toBe(true);
  });

  it('is closed without slots', () => {
    expect(isWithinAvailability([], new Date('2027-01-11T09:00:00+03:00'))).toBe(false);
  });
});

describe('addOpeningHours', () => {
  it('splits an overnight range at midnight', () => {
    expect(addOpeningHours([], { weekdays: [6], startMinute: 1_320, endMinute: 120 }).value).toEqual([
      { weekday: 0, startMinute: 0, endMinute: 120 },
      { weekday: 6, startMinute: 1_320, endMinute: 1_440 },
    ]);
  });

  it('merges overlapping ranges', () => {
    expect(
      addOpeningHours([MONDAY_MORNING], { weekdays: [1], startMinute: 660, endMinute: 840 }).value,
    ).toEqual([{ weekday: 1, startMinute: 540, endMinute: 840 }]);
  });

  it('rejects a range of zero length', () => {
    expect(addOpeningHours([], { weekdays: [1], startMinute: 600, endMinute: 600 }).errorCode).toBe(
      'slotEmpty',
    );
  });

  it('rejects a 43rd slot', () => {
    const slots = Array.from({ length: 42 }, (_, index) => ({
      weekday: 0,
      startMinute: index * 2,
      endMinute: index * 2 + 1,
    }));

    expect(addOpeningHours(slots, { weekdays: [1], startMinute: 0, endMinute: 60 }).errorCode).toBe(
      'tooManySlots',
    );
  });
});
