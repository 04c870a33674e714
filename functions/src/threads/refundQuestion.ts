import type { QuestionRefundReason, Thread } from '@gwiji/domain';
import { refundPayment } from '../payments/refunds';
import { getPayment, type RefundTransfer } from '../payments/transfers';
import type { TransactionContext } from '../runtime/transaction';
import { updateThread } from './threads';

/** Sets an unanswered question to `declined` and debits the wallet. The confirmed refund sets `refunded`. */
export async function refundQuestion(
  context: TransactionContext,
  thread: Thread,
  reasons: { refundReason: QuestionRefundReason; declineReason: string | null },
): Promise<RefundTransfer> {
  if (!thread.paymentId) throw new Error(`Thread ${thread.id} has no paymentId.`);
  const payment = await getPayment(context, thread.paymentId);
  updateThread(context, thread.id, { state: 'declined', expertUnreadCount: 0, ...reasons });
  return refundPayment(context, payment, payment.amountTzs, reasons.refundReason);
}
