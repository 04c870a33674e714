import { toEastAfricaTime } from '@gwiji/domain';

/** Returns the first instant of an East Africa month (`YYYY-MM`) or day (`YYYY-MM-DD`). */
export function getPeriodStart(periodKey: string): Date {
  const [year, month, day = '01'] = periodKey.split('-');
  return new Date(`${year}-${month}-${day}T00:00:00+03:00`);
}

export function getMonthRange(monthKey: string): { start: Date; end: Date } {
  const start = getPeriodStart(monthKey);
  return { start, end: getPeriodStart(toEastAfricaTime(start).add(1, 'month').format('YYYY-MM')) };
}

/** Returns the keys of the months from that of `last` back to that of `first`. */
export function listMonthKeys(first: Date, last: Date): string[] {
  const firstMonth = toEastAfricaTime(first).startOf('month');
  const monthCount = toEastAfricaTime(last).diff(firstMonth, 'month') + 1;
  return Array.from({ length: monthCount }, (_, index) =>
    firstMonth.add(index, 'month').format('YYYY-MM'),
  ).reverse();
}
