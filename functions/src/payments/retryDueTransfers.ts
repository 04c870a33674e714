import { processDueRecords } from '../deadlines/dueRecords';
import { runTransaction } from '../runtime/transaction';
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

/** The gateway repeats its answer for a known key, so a failed refund needs a transfer with a new id. */
function replaceFailedRefund(services: ServerServices, transferId: string): Promise<PaymentTransfer | null> {
  return runTransaction(services, async (context) => {
    const transfer = await getTransfer(context, transferId);
    if (transfer.operation !== 'refund' || transfer.state !== 'failed' || !transfer.nextAttemptAt)
      return null;

    const retryCount = transfer.retryCount + 1;
    updateTransfer(context, transferId, { nextAttemptAt: null });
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
