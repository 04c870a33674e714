import { describe, expect, it } from 'vitest';
import { summarizeEarnings } from './earnings';

const NOW = new Date('2027-01-04T10:00:00+03:00');
const QUESTION = { question: { grossTzs: 5_000, feeTzs: 750, netTzs: 4_250 } };
const CALL = { call: { grossTzs: 10_000, feeTzs: 1_500, netTzs: 8_500 } };
const TOTALS = [
  { month: '2027-01', days: { '2027-01-04': { ...QUESTION, ...CALL } } },
  { month: '2026-12', days: { '2026-12-29': QUESTION, '2026-12-28': CALL, '2026-12-05': QUESTION } },
  { month: '2026-01', days: { '2026-01-31': CALL } },
];

describe('summarizeEarnings', () => {
  it('sums seven days across a month boundary, by source', () => {
    expect(summarizeEarnings(TOTALS, 'week', NOW).total).toEqual({
      grossTzs: 20_000,
      feeTzs: 3_000,
      netTzs: 17_000,
      netTzsBySource: { question: 8_500, call: 8_500, group: 0 },
    });
  });

  it.each([
    ['week', 17_000, 100],
    ['month', 25_500, 500],
    ['year', 29_750, 250],
  ])('gives the %s a net of %i and a change of %i percent', (period, netTzs, changePercent) => {
    expect(summarizeEarnings(TOTALS, period, NOW)).toMatchObject({ total: { netTzs }, changePercent });
  });

  it('has a bucket for each day, with or without earnings', () => {
    const { buckets } = summarizeEarnings(TOTALS, 'week', NOW);

    expect(buckets.map(({ netTzs }) => netTzs)).toEqual([4_250, 0, 0, 0, 0, 0, 12_750]);
  });

  it('starts a new day at midnight in East Africa', () => {
    expect(summarizeEarnings([], 'week', new Date('2027-01-04T21:00:00Z')).buckets.at(-1).key).toBe(
      '2027-01-05',
    );
  });

  it('includes February on 31 March', () => {
    const { buckets } = summarizeEarnings([], 'year', new Date('2027-03-31T12:00:00Z'));

    expect(buckets.slice(-3).map(({ key }) => key)).toEqual(['2027-01', '2027-02', '2027-03']);
  });

  it('has no change when the previous period earned nothing', () => {
    expect(summarizeEarnings(TOTALS.slice(0, 1), 'week', NOW).changePercent).toBeNull();
  });
});
