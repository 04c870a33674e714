import { calculateCallSettlement, type Call, type CallTermination } from '@gwiji/domain';
import { refundPayment } from '../payments/refunds';
import { getPayment, type RefundTransfer } from '../payments/transfers';
import type { TransactionContext } from '../runtime/transaction';
import { getCallCollection } from './calls';
import { declineExtension } from './extensions';

export interface CallChange {
  call: Call;
  /** To be executed after the commit. */
  refundTransfers?: RefundTransfer[];
}

/** Finishes an open call: stores its bill, declines its open extension and debits the wallet for the refunds. */
export async function settleCall(
  context: TransactionContext,
  call: Call,
  termination: CallTermination,
): Promise<CallChange> {
  const { refunds, ...bill } = calculateCallSettlement(call, termination);
  const paymentRefunds = await Promise.all(
    refunds.map(async (refund) => ({ ...refund, payment: await getPayment(context, refund.paymentId) })),
  );

  const refundTransfers = call.openExtension ? await declineExtension(context, call.openExtension) : [];
  for (const { payment, amountTzs, reason } of paymentRefunds) {
    refundTransfers.push(refundPayment(context, payment, amountTzs, reason));
  }

  const finishedCall: Call = { ...call, ...bill, openExtension: null, deadlineAt: null };
  context.transaction.set(getCallCollection(context.firestore).doc(call.id), finishedCall);
  return { call: finishedCall, refundTransfers };
}
