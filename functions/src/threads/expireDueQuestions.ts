import type { Thread } from '@gwiji/domain';
import { processDueRecords } from '../deadlines/dueRecords';
import { executeTransfer } from '../payments/executeTransfer';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { refundQuestion } from './refundQuestion';
import { getThread, getThreadCollection, hasExpertReplied, updateThread } from './threads';

async function expireQuestion(services: ServerServices, threadId: string): Promise<void> {
  const refund = await runTransaction(services, async (context) => {
    const thread = await getThread(context, threadId);
    if (thread.state !== 'awaitingReply') return null;
    if (await hasExpertReplied(context, thread)) {
      updateThread(context, threadId, { state: 'active' });
      return null;
    }
    return refundQuestion(context, thread, { refundReason: 'questionExpired', declineReason: null });
  });

  if (refund) await executeTransfer(services, refund);
}

/** Refunds each question that has no reply at its `replyDeadlineAt`. */
export function expireDueQuestions(services: ServerServices): Promise<void> {
  return processDueRecords<Thread>({
    query: getThreadCollection(services.firestore).where('state', '==', 'awaitingReply'),
    deadlineField: 'replyDeadlineAt',
    now: services.clock.getNow(),
    processRecord: (thread) => expireQuestion(services, thread.id),
  });
}
