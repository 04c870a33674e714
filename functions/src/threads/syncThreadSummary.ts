import {
  createMessagePreview,
  getThreadPath,
  isThreadFinished,
  MAX_UNREAD_COUNT,
  type Thread,
} from '@gwiji/domain';
import { getNewestMessage, getUnreadQuery } from '../chat/messages';
import { syncDerivedFields } from '../runtime/syncDerivedFields';
import { countDocuments, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getThreadCollection, hasExpertReplied } from './threads';

/** Counts the student's messages after the expert's read cursor, up to `MAX_UNREAD_COUNT`. */
async function countExpertUnread(
  context: TransactionContext,
  { id, expertId, studentId }: Thread,
): Promise<number> {
  const unreadQuery = await getUnreadQuery(context, getThreadPath(id), expertId);
  return countDocuments(context, unreadQuery.where('senderId', '==', studentId).limit(MAX_UNREAD_COUNT));
}

/** Recomputes the preview, the unread count and the `active` state. It never reopens a finished thread. */
export function syncThreadSummary(services: ServerServices, threadId: string): Promise<void> {
  const reference = getThreadCollection(services.firestore).doc(threadId);
  return syncDerivedFields(services, reference, async (context, thread) => {
    const [newestMessage, expertUnreadCount, hasFirstReply] = await Promise.all([
      getNewestMessage(context, getThreadPath(threadId)),
      isThreadFinished(thread) ? 0 : countExpertUnread(context, thread),
      thread.state === 'awaitingReply' && hasExpertReplied(context, thread),
    ]);
    if (!newestMessage) return {};

    return {
      state: hasFirstReply ? 'active' : thread.state,
      lastMessage: createMessagePreview(newestMessage),
      lastMessageAt: newestMessage.sentAt,
      expertUnreadCount,
    };
  });
}
