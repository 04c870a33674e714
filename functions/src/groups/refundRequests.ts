import type { GroupRefundReason, JoinRequest } from '@gwiji/domain';
import { refundPayment } from '../payments/refunds';
import { getPayment, type RefundTransfer } from '../payments/transfers';
import type { TransactionContext } from '../runtime/transaction';
import { saveMembership } from './memberships';

/** Ends `requests` and debits the wallet. After the commit, pass the result to `executeTransfers`. */
export async function refundRequests(
  context: TransactionContext,
  requests: JoinRequest[],
  endReason: GroupRefundReason,
): Promise<RefundTransfer[]> {
  const paidRequests = await Promise.all(
    requests.map(async (request) => ({ request, payment: await getPayment(context, request.paymentId) })),
  );
  return paidRequests.map(({ request, payment }) => {
    saveMembership(context, request, { ...request, state: 'removed', endReason });
    return refundPayment(context, payment, payment.amountTzs, endReason);
  });
}
