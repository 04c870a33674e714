import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { executeTransfer, sendToGateway } from './executeTransfer';
import { getAttemptQuery } from './refunds';
import { settleTransfer } from './settleTransfer';
import {
  assertOperation,
  createInitialProgress,
  createTransfer,
  getTransfer,
  isTransferDue,
  postponeTransfer,
  updateTransfer,
  type RefundTransfer,
} from './transfers';

/**
 * Asks the gateway about each failed attempt, because one can complete before its callback arrives. Settles
 * such an attempt, and returns true only if the gateway still reports all of them as failed.
 */
async function confirmFailedAttempts(services: ServerServices, refundId: string): Promise<boolean> {
  const { docs } = await getAttemptQuery(services.firestore, refundId).where('state', '==', 'failed').get();
  for (const snapshot of docs) {
    const result = await sendToGateway(services.paymentsGateway, snapshot.data());
    if (result.state === 'completed') await settleTransfer(services, snapshot.id, result);
    if (result.state !== 'failed') return false;
  }
  return true;
}

/** The gateway moves no money for a known key, so a failed attempt needs a transfer with a new id. */
function replaceAttempt(context: TransactionContext, failedAttempt: RefundTransfer): RefundTransfer {
  const retryCount = failedAttempt.retryCount + 1;
  updateTransfer(context, failedAttempt.id, { nextAttemptAt: null });
  return createTransfer(context, {
    ...failedAttempt,
    ...createInitialProgress(context.now),
    id: `${failedAttempt.refundId}_${retryCount}`,
    retryCount,
  });
}

/** Repeats a pending attempt or replaces a failed one, unless another attempt may have paid the student. */
export async function retryRefund(services: ServerServices, { id, refundId }: RefundTransfer): Promise<void> {
  const areFailuresConfirmed = await confirmFailedAttempts(services, refundId);

  const pendingAttempt = await runTransaction(services, async (context) => {
    const attempt = await getTransfer(context, id);
    assertOperation(attempt, 'refund');
    if (!isTransferDue(attempt, context.now)) return null;
    if (!areFailuresConfirmed) {
      postponeTransfer(context, attempt);
      return null;
    }
    return attempt.state === 'failed' ? replaceAttempt(context, attempt) : attempt;
  });

  if (pendingAttempt) await executeTransfer(services, pendingAttempt);
}
