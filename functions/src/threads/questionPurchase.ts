import {
  addMilliseconds,
  calculateNetTzs,
  createMessagePreview,
  getThreadPath,
  HOUR_MS,
  REPLY_WINDOW_HOURS,
  type Message,
} from '@gwiji/domain';
import { getMessageCollection } from '../chat/messages';
import type { PurchaseHandler } from '../payments/purchaseHandler';
import { getBookableExpert } from '../payments/saleChecks';
import { getThreadCollection, updateThread } from './threads';

export const questionPurchaseHandler: PurchaseHandler<'question'> = {
  async fulfillPurchase(context, payment) {
    const { firestore, transaction, now } = context;
    const { expertId, student, refId: threadId } = payment;
    await getBookableExpert(context, { expertId, studentId: student.studentId, startsAt: payment.createdAt });

    const messageReference = getMessageCollection(firestore, getThreadPath(threadId)).doc();
    const message: Message = {
      id: messageReference.id,
      senderId: student.studentId,
      type: 'text',
      body: payment.purchaseDetails.body,
      sentAt: now,
      deliveredAt: null,
      readAt: null,
    };
    transaction.create(messageReference, message);
    transaction.create(getThreadCollection(firestore).doc(threadId), {
      id: threadId,
      expertId,
      ...student,
      kind: 'question',
      state: 'awaitingReply',
      priceTzs: payment.amountTzs,
      netTzs: calculateNetTzs(payment.amountTzs, payment.feeBasisPoints),
      paymentId: payment.id,
      replyDeadlineAt: addMilliseconds(now, REPLY_WINDOW_HOURS * HOUR_MS),
      refundReason: null,
      declineReason: null,
      lastMessage: createMessagePreview(message),
      expertUnreadCount: 1,
      createdAt: now,
      lastMessageAt: now,
    });
  },

  async confirmRefund(context, payment) {
    updateThread(context, payment.refId, { state: 'refunded' });
  },
};
