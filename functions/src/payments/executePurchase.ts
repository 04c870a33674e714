import type { PurchaseResponse } from '@gwiji/domain';
import { deriveDocumentId } from '../runtime/digests';
import { awaitReads, runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { executeTransfer } from './executeTransfer';
import { getPlatformConfig } from './platformConfig';
import type { PurchaseKind } from './purchaseKinds';
import { assertSameRequest, calculateRequestHash } from './requestHashes';
import { getStudentSummary } from './students';
import {
  assertOperation,
  createInitialProgress,
  createTransfer,
  getTransferCollection,
  type CreditTransfer,
} from './transfers';

export type Order<Kind extends PurchaseKind> = Pick<
  CreditTransfer<Kind>,
  'expertId' | 'amountTzs' | 'refId' | 'source' | 'purchaseKind' | 'purchaseDetails'
>;

/** Runs every check that precedes a charge and throws a DomainError to refuse. It may write after its reads. */
type CreateOrder<Kind extends PurchaseKind> = (context: TransactionContext) => Promise<Order<Kind>>;

export function getPaymentId(studentId: string, requestId: string): string {
  return `pay_${deriveDocumentId(studentId, requestId)}`;
}

function getPurchaseState({ state, isFulfilled }: CreditTransfer): PurchaseResponse['state'] {
  return state === 'completed' && !isFulfilled ? 'refunded' : state;
}

/** Checks, records and charges a purchase. Repeating `request` returns its current state and charges once. */
export async function executePurchase<Kind extends PurchaseKind>(
  services: ServerServices,
  studentId: string,
  request: { requestId: string },
  createOrder: CreateOrder<Kind>,
): Promise<PurchaseResponse> {
  const paymentId = getPaymentId(studentId, request.requestId);
  const reference = getTransferCollection(services.firestore).doc(paymentId);

  const transfer = await runTransaction(services, async (context) => {
    const existingTransfer = (await context.transaction.get(reference)).data();
    if (existingTransfer) return existingTransfer;

    const [student, { feeBasisPoints }, order] = await awaitReads([
      getStudentSummary(context, studentId),
      getPlatformConfig(context),
      createOrder(context),
    ]);
    return createTransfer<CreditTransfer>(context, {
      ...order,
      ...createInitialProgress(context.now),
      id: paymentId,
      operation: 'credit',
      student,
      requestHash: calculateRequestHash(request),
      feeBasisPoints,
      isFulfilled: false,
      refundedTzs: 0,
    });
  });
  assertSameRequest(transfer, request);

  const payment = await executeTransfer(services, transfer);
  assertOperation(payment, 'credit');
  return { state: getPurchaseState(payment), paymentId, refId: payment.refId };
}
