import {
  addOpeningHours,
  ALWAYS_OPEN_SLOTS,
  mergeSlots,
  type AvailabilitySlot,
  type OpeningHours,
  type ParseResult,
} from '@gwiji/domain';

/** Weekdays in display order, Monday first. */
export const DISPLAYED_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const OFFICE_HOURS = { startMinute: 8 * 60, endMinute: 17 * 60 };

export const SCHEDULE_PRESETS = [
  { name: 'always', slots: ALWAYS_OPEN_SLOTS },
  { name: 'weekdays', slots: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...OFFICE_HOURS })) },
  {
    name: 'evenings',
    slots: ALWAYS_OPEN_SLOTS.map(({ weekday }) => ({ weekday, startMinute: 18 * 60, endMinute: 22 * 60 })),
  },
] as const;

export function isSameSchedule(left: AvailabilitySlot[], right: AvailabilitySlot[]): boolean {
  return JSON.stringify(mergeSlots(left)) === JSON.stringify(mergeSlots(right));
}

/** Adds `hours` in place of the range of `editedSlot`, on its own weekday and on each selected weekday. */
export function replaceOpeningHours(
  slots: AvailabilitySlot[],
  editedSlot: AvailabilitySlot,
  hours: OpeningHours,
): ParseResult<AvailabilitySlot[]> {
  const affectedWeekdays = [editedSlot.weekday, ...hours.weekdays];
  const isReplaced = ({ weekday, startMinute, endMinute }: AvailabilitySlot) =>
    affectedWeekdays.includes(weekday) &&
    startMinute === editedSlot.startMinute &&
    endMinute === editedSlot.endMinute;
  return addOpeningHours(
    slots.filter((slot) => !isReplaced(slot)),
    hours,
  );
}

/** Returns the weekdays that have a slot, as runs of consecutive days in display order. */
export function getOpenWeekdayRuns(slots: AvailabilitySlot[]): { first: number; last: number }[] {
  const runs: { first: number; last: number }[] = [];
  DISPLAYED_WEEKDAYS.forEach((weekday, index) => {
    if (!slots.some((slot) => slot.weekday === weekday)) return;
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.last === DISPLAYED_WEEKDAYS[index - 1]) lastRun.last = weekday;
    else runs.push({ first: weekday, last: weekday });
  });
  return runs;
}
