import { createMessagePreview, getThreadPath, isThreadFinished } from '@gwiji/domain';
import { countUnreadMessages, getNewestMessage } from '../chat/messages';
import { syncDerivedFields } from '../runtime/syncDerivedFields';
import type { ServerServices } from '../services/serverServices';
import { getThreadCollection, hasExpertReplied } from './threads';

/** Recomputes the preview, the unread count and the `active` state. It never reopens a finished thread. */
export function syncThreadSummary(services: ServerServices, threadId: string): Promise<void> {
  const reference = getThreadCollection(services.firestore).doc(threadId);
  return syncDerivedFields(services, reference, async (context, thread) => {
    const chatPath = getThreadPath(threadId);
    const [newestMessage, expertUnreadCount, hasFirstReply] = await Promise.all([
      getNewestMessage(context, chatPath),
      isThreadFinished(thread)
        ? 0
        : countUnreadMessages(context, chatPath, { readerId: thread.expertId, senderId: thread.studentId }),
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
