import { toEastAfricaTime, type AmountBreakdown } from '../common';
import { EARNINGS_SOURCES, type EarningsSource, type EarningsTotals } from './documents';

export const EARNINGS_PERIODS = ['week', 'month', 'year'] as const;
export type EarningsPeriod = (typeof EARNINGS_PERIODS)[number];

/** The longest period and the one before it. */
export const EARNINGS_HISTORY_MONTH_COUNT = 24;

const PERIOD_BUCKETS = {
  week: { unit: 'day', count: 7, keyFormat: 'YYYY-MM-DD' },
  month: { unit: 'day', count: 30, keyFormat: 'YYYY-MM-DD' },
  year: { unit: 'month', count: 12, keyFormat: 'YYYY-MM' },
} as const;

export interface EarningsSum extends AmountBreakdown {
  netTzsBySource: Record<EarningsSource, number>;
}

export interface EarningsBucket extends EarningsSum {
  /** An East Africa day as `YYYY-MM-DD`, or month as `YYYY-MM`. */
  key: string;
}

export interface EarningsSummary {
  /** Oldest first; the last one contains the current time. */
  buckets: EarningsBucket[];
  total: EarningsSum;
  /** Change of the net from the period before; null when that period earned nothing. */
  changePercent: number | null;
}

function sumEarnings(monthlyTotals: EarningsTotals[], bucketKeys: string[]): EarningsSum {
  const sum = { grossTzs: 0, feeTzs: 0, netTzs: 0, netTzsBySource: { question: 0, call: 0, group: 0 } };
  const dailyTotals = monthlyTotals.flatMap(({ month, days }) =>
    bucketKeys.includes(month) ? Object.values(days) : bucketKeys.flatMap((key) => days[key] ?? []),
  );
  for (const totalsBySource of dailyTotals) {
    for (const source of EARNINGS_SOURCES) {
      const { grossTzs = 0, feeTzs = 0, netTzs = 0 } = totalsBySource[source] ?? {};
      sum.grossTzs += grossTzs;
      sum.feeTzs += feeTzs;
      sum.netTzs += netTzs;
      sum.netTzsBySource[source] += netTzs;
    }
  }
  return sum;
}

export function summarizeEarnings(
  monthlyTotals: EarningsTotals[],
  period: EarningsPeriod,
  now: Date,
): EarningsSummary {
  const { unit, count, keyFormat } = PERIOD_BUCKETS[period];
  const bucketKeys = Array.from({ length: 2 * count }, (_, age) =>
    toEastAfricaTime(now).subtract(age, unit).format(keyFormat),
  ).reverse();
  const currentKeys = bucketKeys.slice(count);
  const total = sumEarnings(monthlyTotals, currentKeys);
  const previousNetTzs = sumEarnings(monthlyTotals, bucketKeys.slice(0, count)).netTzs;

  return {
    buckets: currentKeys.map((key) => ({ key, ...sumEarnings(monthlyTotals, [key]) })),
    total,
    changePercent:
      previousNetTzs > 0 ? Math.round(((total.netTzs - previousNetTzs) * 100) / previousNetTzs) : null,
  };
}
