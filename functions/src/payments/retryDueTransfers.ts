import { processDueRecords } from '../deadlines/dueRecords';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { executeTransfer } from './executeTransfer';
import {
  createInitialProgress,
  createTransfer,
  getTransfer,
  getTransferCollection,
  updateTransfer,
  type PaymentTransfer,
} from './transfers';

/** An earlier transfer of the same refund can complete after the gateway reported it failed. */
async function isRefundCompleted(
  { firestore, transaction }: TransactionContext,
  refundId: string,
): Promise<boolean> {
  const completedQuery = getTransferCollection(firestore)
    .where('refundId', '==', refundId)
    .where('state', '==', 'completed');
  return !(await transaction.get(completedQuery.limit(1))).empty;
}

/** The gateway repeats its answer for a known key, so a failed refund needs a transfer with a new id. */
function replaceFailedRefund(services: ServerServices, transferId: string): Promise<PaymentTransfer | null> {
  return runTransaction(services, async (context) => {
    const transfer = await getTransfer(context, transferId);
    if (transfer.operation !== 'refund' || transfer.state !== 'failed' || !transfer.nextAttemptAt)
      return null;

    const isCompleted = await isRefundCompleted(context, transfer.refundId);
    updateTransfer(context, transferId, { nextAttemptAt: null });
    if (isCompleted) return null;

    const retryCount = transfer.retryCount + 1;
    return createTransfer(context, {
      ...transfer,
      ...createInitialProgress(context.now),
      id: `${transfer.refundId}_${retryCount}`,
      retryCount,
    });
  });
}

export function retryDueTransfers(services: ServerServices): Promise<void> {
  return processDueRecords<PaymentTransfer>({
    query: getTransferCollection(services.firestore),
    deadlineField: 'nextAttemptAt',
    now: services.clock.getNow(),
    async processRecord(transfer) {
      const pendingTransfer =
        transfer.state === 'failed' ? await replaceFailedRefund(services, transfer.id) : transfer;
      if (pendingTransfer) await executeTransfer(services, pendingTransfer);
    },
  });
}
