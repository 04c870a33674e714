import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** East Africa Time has no daylight saving. */
const EAST_AFRICA_OFFSET_HOURS = 3;

/** Returns a value whose calendar fields show `instant` in East Africa Time, in any device time zone. */
export function toEastAfricaTime(instant: Date): Dayjs {
  return dayjs.utc(instant).add(EAST_AFRICA_OFFSET_HOURS, 'hour');
}

function fromEastAfricaTime(time: Dayjs): Date {
  return time.subtract(EAST_AFRICA_OFFSET_HOURS, 'hour').toDate();
}

/** Returns the East Africa midnight at or before `instant`. */
export function getStartOfDay(instant: Date): Date {
  return fromEastAfricaTime(toEastAfricaTime(instant).startOf('day'));
}

/** Adds East Africa calendar months. A day that the target month lacks becomes its last day. */
export function addCalendarMonths(instant: Date, monthCount: number): Date {
  return fromEastAfricaTime(toEastAfricaTime(instant).add(monthCount, 'month'));
}

/** Returns the East Africa calendar day of `instant` as `YYYY-MM-DD`. */
export function getDayKey(instant: Date): string {
  // Lists call this several times per row, and dayjs formatting is many times slower.
  return addMilliseconds(instant, EAST_AFRICA_OFFSET_HOURS * HOUR_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the East Africa calendar month of `instant` as `YYYY-MM`. */
export function getMonthKey(instant: Date): string {
  return toEastAfricaTime(instant).format('YYYY-MM');
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Returns the seconds from `now` until `deadline`, rounded up; 0 after the deadline. */
export function getSecondsUntil(deadline: Date, now: Date): number {
  return Math.max(0, Math.ceil((deadline.getTime() - now.getTime()) / SECOND_MS));
}

/** Returns the minutes from `now` until `deadline`, rounded down so that the time left is never overstated. */
export function getWholeMinutesUntil(deadline: Date, now: Date): number {
  return Math.max(0, dayjs(deadline).diff(now, 'minute'));
}
