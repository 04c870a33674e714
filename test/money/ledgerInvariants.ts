import { getDayKey } from '@gwiji/domain';
import { expect } from 'vitest';
import { listDocuments } from '../support/testServices';
import { getWalletAmounts } from '../support/wallet';
import { sumField } from './sums';

function calculateDailyTotals(rows) {
  const days = {};
  for (const row of rows.filter(({ type }) => type === 'payment' || type === 'refund')) {
    const day = (days[getDayKey(row.earnedAt)] ??= {});
    const totals = (day[row.source] ??= { grossTzs: 0, feeTzs: 0, netTzs: 0 });
    totals.grossTzs += row.grossTzs;
    totals.feeTzs += row.feeTzs;
    totals.netTzs += row.amountTzs;
  }
  return days;
}

/** Checks that the wallet and the earnings totals equal the rows. This holds at any time. */
export async function checkLedgerInvariants({ services, expertId }) {
  const rows = await listDocuments(services, 'walletTxns');
  const monthlyTotals = await listDocuments(services, 'earningsTotals');

  expect(await getWalletAmounts(services, expertId), 'wallet').toEqual({
    balanceTzs: sumField(rows.filter(({ state }) => state === 'completed')),
    pendingTzs: sumField(rows.filter(({ state }) => state === 'pending')),
  });
  expect(Object.assign({}, ...monthlyTotals.map(({ days }) => days)), 'earnings totals').toEqual(
    calculateDailyTotals(rows),
  );
}
