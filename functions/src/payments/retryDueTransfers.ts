import { processDueRecords } from '../deadlines/dueRecords';
import type { ServerServices } from '../services/serverServices';
import { executeTransfer } from './executeTransfer';
import { retryRefund } from './retryRefund';
import { getTransferCollection, type PaymentTransfer } from './transfers';

export function retryDueTransfers(services: ServerServices): Promise<void> {
  return processDueRecords<PaymentTransfer>({
    query: getTransferCollection(services.firestore),
    deadlineField: 'nextAttemptAt',
    now: services.clock.getNow(),
    async processRecord(transfer) {
      if (transfer.operation === 'refund') await retryRefund(services, transfer);
      else await executeTransfer(services, transfer);
    },
  });
}
