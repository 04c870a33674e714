import type { RefundReason } from '@gwiji/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type { TransactionContext } from '../runtime/transaction';
import { recordEarningsChange } from '../wallet/ledger';
import {
  createInitialProgress,
  createTransfer,
  getTransferCollection,
  updateTransfer,
  type CreditTransfer,
  type PaymentTransfer,
  type RefundTransfer,
} from './transfers';

/** Matches every transfer that attempts the refund `refundId`. */
export function getAttemptQuery(firestore: Firestore, refundId: string): Query<PaymentTransfer> {
  return getTransferCollection(firestore).where('refundId', '==', refundId);
}

/** Records that `amountTzs` of `payment` goes back to the student. It does not touch the wallet. */
export function createRefundTransfer(
  context: TransactionContext,
  payment: CreditTransfer,
  amountTzs: number,
): RefundTransfer {
  const refundedTzs = payment.refundedTzs + amountTzs;
  if (amountTzs <= 0 || refundedTzs > payment.amountTzs) {
    throw new Error(
      `Refund of ${amountTzs} is invalid for payment ${payment.id} with amountTzs ${payment.amountTzs} and refundedTzs ${payment.refundedTzs}.`,
    );
  }

  // `refundedTzs` only grows, so it distinguishes the partial refunds of one payment.
  const refundId = `${payment.id}_r${refundedTzs}`;
  updateTransfer(context, payment.id, { refundedTzs });
  return createTransfer<RefundTransfer>(context, {
    ...createInitialProgress(context.now),
    id: refundId,
    operation: 'refund',
    expertId: payment.expertId,
    studentId: payment.student.studentId,
    paymentId: payment.id,
    amountTzs,
    refundId,
    retryCount: 0,
  });
}

/**
 * Debits the wallet for `amountTzs` (gross) of a fulfilled `payment` that was read in this transaction.
 * It only writes. After the commit, pass the result to `executeTransfer`.
 */
export function refundPayment(
  context: TransactionContext,
  payment: CreditTransfer,
  amountTzs: number,
  reason: RefundReason,
): RefundTransfer {
  if (!payment.isFulfilled || !payment.settledAt)
    throw new Error(`Payment ${payment.id} was never credited to a wallet.`);

  const refund = createRefundTransfer(context, payment, amountTzs);
  const previousGrossTzs = payment.amountTzs - payment.refundedTzs;
  recordEarningsChange(
    context,
    payment,
    { id: refund.id, type: 'refund', reason },
    { previousGrossTzs, nextGrossTzs: previousGrossTzs - amountTzs, earnedAt: payment.settledAt },
  );
  return refund;
}
