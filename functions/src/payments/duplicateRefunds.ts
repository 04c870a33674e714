import * as logger from 'firebase-functions/logger';
import { defineCollection } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';
import type { RefundTransfer } from './transfers';

/** The transfer `id` paid, or may have paid, a refund that another transfer had already completed. */
interface DuplicateRefund extends Pick<
  RefundTransfer,
  'id' | 'refundId' | 'paymentId' | 'studentId' | 'amountTzs'
> {
  /** False while the gateway has not reported the transfer as completed. */
  isConfirmed: boolean;
  detectedAt: Date;
  /** Set by the operator. */
  reconciledAt: Date | null;
}

const getDuplicateRefundCollection = defineCollection<DuplicateRefund>('duplicateRefunds');

/** A confirmation replaces the unconfirmed record, and so reopens one that was reconciled. */
export function recordDuplicateRefund(
  { firestore, transaction, now }: TransactionContext,
  { id, refundId, paymentId, studentId, amountTzs }: RefundTransfer,
  { isConfirmed }: Pick<DuplicateRefund, 'isConfirmed'>,
): void {
  const reference = getDuplicateRefundCollection(firestore).doc(id);
  logger.error(`${reference.path} needs reconciliation.`, { amountTzs, isConfirmed });
  transaction.set(reference, {
    id,
    refundId,
    paymentId,
    studentId,
    amountTzs,
    isConfirmed,
    detectedAt: now,
    reconciledAt: null,
  });
}
