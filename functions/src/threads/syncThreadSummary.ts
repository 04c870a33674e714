import { createMessagePreview, getThreadPath, isThreadFinished } from '@gwiji/domain';
import { countUnreadMessages, getNewestMessage } from '../chat/messages';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getThread, hasExpertReplied, updateThread } from './threads';

/** Recomputes the preview, the unread count and the `active` state. It never reopens a finished thread. */
export function syncThreadSummary(services: ServerServices, threadId: string): Promise<void> {
  return runTransaction(services, async (context) => {
    const chatPath = getThreadPath(threadId);
    const thread = await getThread(context, threadId);
    const [newestMessage, expertUnreadCount, hasFirstReply] = await Promise.all([
      getNewestMessage(context, chatPath),
      isThreadFinished(thread)
        ? 0
        : countUnreadMessages(context, chatPath, { readerId: thread.expertId, senderId: thread.studentId }),
      thread.state === 'awaitingReply' && hasExpertReplied(context, thread),
    ]);
    if (!newestMessage) return;

    updateThread(context, threadId, {
      state: hasFirstReply ? 'active' : thread.state,
      lastMessage: createMessagePreview(newestMessage),
      lastMessageAt: newestMessage.sentAt,
      expertUnreadCount,
    });
  });
}
