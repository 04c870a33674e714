import { awaitReads, type TransactionContext } from '../runtime/transaction';
import { recordDuplicateRefund } from './duplicateRefunds';
import { getPurchaseHandler } from './purchaseHandlers';
import { getAttemptQuery } from './refunds';
import { getPayment, updateTransfer, type RefundTransfer } from './transfers';

async function getOtherAttempts(
  { firestore, transaction }: TransactionContext,
  { id, refundId, retryCount, state }: RefundTransfer,
): Promise<RefundTransfer[]> {
  // A first attempt that has never failed has no replacement.
  if (retryCount === 0 && state === 'pending') return [];

  const { docs } = await transaction.get(getAttemptQuery(firestore, refundId));
  return docs
    .map((snapshot) => snapshot.data())
    .filter((transfer) => transfer.operation === 'refund')
    .filter((attempt) => attempt.id !== id);
}

/**
 * A pending attempt may never have reached the gateway, and then a retry would pay it. It may also have been
 * paid already, so an operator has to check.
 */
function stopAttempt(context: TransactionContext, attempt: RefundTransfer): void {
  if (attempt.state !== 'pending') return updateTransfer(context, attempt.id, { nextAttemptAt: null });

  updateTransfer(context, attempt.id, { state: 'cancelled', nextAttemptAt: null });
  recordDuplicateRefund(context, attempt, { isConfirmed: false });
}

/** The first attempt that completes confirms the refund and stops the others. A later one is a duplicate. */
export async function completeRefund(context: TransactionContext, refund: RefundTransfer): Promise<void> {
  const [payment, otherAttempts] = await awaitReads([
    getPayment(context, refund.paymentId),
    getOtherAttempts(context, refund),
  ]);
  if (otherAttempts.some(({ state }) => state === 'completed'))
    return recordDuplicateRefund(context, refund, { isConfirmed: true });

  if (payment.isFulfilled) await getPurchaseHandler(payment.purchaseKind).confirmRefund?.(context, payment);
  for (const attempt of otherAttempts) stopAttempt(context, attempt);
}
