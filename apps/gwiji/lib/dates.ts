import { addMilliseconds, DAY_MS, getDayKey, toEastAfricaTime, type Locale } from '@gwiji/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/sw';
import type { TFunction } from 'i18next';

const WEEKDAY_NAME_RANGE_MS = 6 * DAY_MS;

/** Formats as `19:00` in East Africa Time. Swahili counts hours from 06:00, so both languages show digits. */
export function formatClockTime(instant: Date): string {
  return toEastAfricaTime(instant).format('HH:mm');
}

/** Formats 1260 as `21:00` and 1440 as `24:00`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns day-first formatters for `locale`, in East Africa Time. */
export function createDateFormatter(locale: Locale, t: TFunction) {
  const formatPattern = (instant: Date, pattern: string) =>
    toEastAfricaTime(instant).locale(locale).format(pattern);
  const isAtDayOffset = (instant: Date, dayOffset: number) =>
    getDayKey(instant) === getDayKey(addMilliseconds(new Date(), dayOffset * DAY_MS));

  /** `Today`, `Yesterday`, `Tomorrow`, `Tue 12 Jan` or, in another year, `12 Jan 2026`. */
  function formatDay(instant: Date): string {
    if (isAtDayOffset(instant, 0)) return t('common.today');
    if (isAtDayOffset(instant, -1)) return t('common.yesterday');
    if (isAtDayOffset(instant, 1)) return t('common.tomorrow');
    const isCurrentYear = toEastAfricaTime(instant).year() === toEastAfricaTime(new Date()).year();
    return formatPattern(instant, isCurrentYear ? 'ddd D MMM' : 'D MMM YYYY');
  }

  /** `Today, 19:00`. */
  function formatDayAndTime(instant: Date): string {
    return `${formatDay(instant)}, ${formatClockTime(instant)}`;
  }

  /** The shortest label of a past instant: `19:00`, `Wed` or `12 Jan`. */
  function formatListTime(instant: Date): string {
    if (isAtDayOffset(instant, 0)) return formatClockTime(instant);
    return formatPattern(instant, Date.now() - instant.getTime() < WEEKDAY_NAME_RANGE_MS ? 'ddd' : 'D MMM');
  }

  function formatWeekday(weekday: number, width: 'short' | 'long'): string {
    return dayjs()
      .locale(locale)
      .day(weekday)
      .format(width === 'short' ? 'ddd' : 'dddd');
  }

  return { formatPattern, formatDay, formatDayAndTime, formatListTime, formatWeekday };
}
