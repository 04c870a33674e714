import { sumCallPayments } from '@gwiji/domain';
import type { PurchaseHandler } from '../payments/purchaseHandler';
import { getBookableExpert } from '../payments/saleChecks';
import type { CreditTransfer } from '../payments/transfers';
import { awaitReads, type TransactionContext } from '../runtime/transaction';
import { getThreadCollection } from '../threads/threads';
import { createCallPayment } from './callPayments';
import { saveOpenCall } from './calls';
import { assertTimeFree, resolveScheduledAt } from './reservations';

/** Creates the free thread in which the two parties coordinate, and returns its id. */
function createConversation(
  { firestore, transaction, now }: TransactionContext,
  { expertId, student }: CreditTransfer<'call'>,
): string {
  const reference = getThreadCollection(firestore).doc();
  transaction.create(reference, {
    id: reference.id,
    expertId,
    ...student,
    kind: 'conversation',
    state: 'active',
    priceTzs: 0,
    netTzs: 0,
    paymentId: null,
    replyDeadlineAt: null,
    refundReason: null,
    declineReason: null,
    lastMessage: null,
    expertUnreadCount: 0,
    createdAt: now,
    lastMessageAt: now,
  });
  return reference.id;
}

export const bookingPurchaseHandler: PurchaseHandler<'call'> = {
  async fulfillPurchase(context, payment) {
    const { expertId, student, refId: callId } = payment;
    const { minutes, ratePerMinTzs, scheduledAt: requestedAt } = payment.purchaseDetails;
    const scheduledAt = resolveScheduledAt(requestedAt, context.now);
    await awaitReads([
      getBookableExpert(context, { expertId, studentId: student.studentId, startsAt: requestedAt }),
      assertTimeFree(context, { callId, expertId, scheduledAt, minutes }),
    ]);

    const payments = [createCallPayment(payment)];
    saveOpenCall(context, {
      id: callId,
      expertId,
      ...student,
      ...sumCallPayments(payments),
      threadId: createConversation(context, payment),
      state: 'scheduled',
      outcome: null,
      scheduledAt,
      bookedMinutes: minutes,
      ratePerMinTzs,
      payments,
      openExtension: null,
      ringStartAt: null,
      serverStartAt: null,
      serverEndAt: null,
      lastHeartbeatAt: null,
      hasMediaConnected: false,
      deadlineAt: null,
      billedSeconds: 0,
      refundTzs: 0,
      createdAt: context.now,
    });
  },
};
