import type { GroupRefundReason, JoinRequest } from '@gwiji/domain';
import { executeTransfer } from '../payments/executeTransfer';
import { refundPayment } from '../payments/refunds';
import { getPayment, type RefundTransfer } from '../payments/transfers';
import type { TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { saveMembership } from './memberships';

/** Ends `requests` and debits the wallet. After the commit, pass the result to `executeRefunds`. */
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

export async function executeRefunds(services: ServerServices, refunds: RefundTransfer[]): Promise<void> {
  await Promise.all(refunds.map((refund) => executeTransfer(services, refund)));
}
