import {
  addMilliseconds,
  calculateAmountChange,
  DAY_MS,
  DEFAULT_PLATFORM_CONFIG,
  EARNINGS_SOURCES,
  getDayKey,
  getMonthKey,
  type EarningsTotals,
  type PaymentTxn,
} from '@gwiji/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  getEarningsTotalsCollection,
  getWalletCollection,
  getWalletTxnCollection,
} from '../../functions/src/wallet/ledger';
import { writeDocuments } from './batchWrites';

const PRICE_MULTIPLIERS = [1, 4, 2, 1, 3, 6, 1, 2, 5, 1, 2];

export const bulkPaymentsSchema = z.object({
  expertId: z.string(),
  rowCount: z.int().positive(),
  /** The rows are spread evenly over this many days before now. */
  dayCount: z.number().positive(),
  basePriceTzs: z.int().positive().default(5_000),
  studentName: z.string().default('Zawadi Hamisi'),
});
type BulkPaymentOptions = z.output<typeof bulkPaymentsSchema>;

function createPaymentRows({
  expertId,
  rowCount,
  dayCount,
  basePriceTzs,
  studentName,
}: BulkPaymentOptions): PaymentTxn[] {
  const { feeBasisPoints } = DEFAULT_PLATFORM_CONFIG;
  const now = new Date();
  return Array.from({ length: rowCount }, (_, index) => {
    const priceTzs = basePriceTzs * (PRICE_MULTIPLIERS[index % PRICE_MULTIPLIERS.length] ?? 1);
    const { grossTzs, feeTzs, netTzs } = calculateAmountChange(0, priceTzs, feeBasisPoints);
    const earnedAt = addMilliseconds(now, (-index * dayCount * DAY_MS) / rowCount);
    const id = `pay_${expertId}_${index}`;
    return {
      id,
      type: 'payment',
      expertId,
      refId: id,
      source: EARNINGS_SOURCES[index % EARNINGS_SOURCES.length] ?? 'question',
      studentName,
      amountTzs: netTzs,
      grossTzs,
      feeTzs,
      feeBasisPoints,
      state: 'completed',
      earnedAt,
      createdAt: earnedAt,
      settledAt: earnedAt,
    };
  });
}

function calculateMonthlyTotals(rows: PaymentTxn[]): EarningsTotals[] {
  const totalsByMonth: Record<string, EarningsTotals> = {};
  for (const { expertId, earnedAt, source, grossTzs, feeTzs, amountTzs } of rows) {
    const month = getMonthKey(earnedAt);
    const { days } = (totalsByMonth[month] ??= { id: `${expertId}_${month}`, expertId, month, days: {} });
    const dayTotals = (days[getDayKey(earnedAt)] ??= {});
    const sourceTotals = (dayTotals[source] ??= { grossTzs: 0, feeTzs: 0, netTzs: 0 });
    sourceTotals.grossTzs += grossTzs;
    sourceTotals.feeTzs += feeTzs;
    sourceTotals.netTzs += amountTzs;
  }
  return Object.values(totalsByMonth);
}

/**
 * Writes a long, consistent ledger for an expert without earnings. It bypasses the handlers for speed, so
 * the rows have no transfer, thread, call or group.
 */
export async function seedBulkPayments(firestore: Firestore, options: BulkPaymentOptions): Promise<void> {
  const rows = createPaymentRows(options);
  await writeDocuments(getWalletTxnCollection(firestore), rows);

  const sumBatch = firestore.batch();
  for (const totals of calculateMonthlyTotals(rows))
    sumBatch.create(getEarningsTotalsCollection(firestore).doc(totals.id), totals);
  const netTzs = rows.reduce((sum, row) => sum + row.amountTzs, 0);
  sumBatch.set(
    getWalletCollection(firestore).doc(options.expertId),
    { balanceTzs: FieldValue.increment(netTzs), pendingTzs: FieldValue.increment(0) },
    { merge: true },
  );
  await sumBatch.commit();
}
