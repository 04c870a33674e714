import { getThreadPath, type Thread } from '@gwiji/domain';
import { fetchMessagesAfter, getMessagesSource, saveReadCursor } from '../api/messages';
import { logFailure } from '../errors';
import type { OutboxEntry } from '../outbox/outboxEntries';
import type { Session } from '../session';

/** Keeps a sent message and its media readable offline, also when its chat has no listener. */
export async function cacheSentMessage(
  { firebase, expertId, queryCache, mediaCache, attachmentFiles }: Session,
  { id, chatPath, content, filePath }: OutboxEntry,
): Promise<void> {
  if (filePath && content.mediaUrl) {
    await mediaCache.importFile(content.mediaUrl, filePath).catch(logFailure(`Caching ${content.mediaUrl}`));
    await attachmentFiles.deleteFile(filePath);
  }

  const list = queryCache.getList(getMessagesSource(firebase, chatPath));
  if ((await list.getKnownItems())?.some((message) => message.id === id)) return;
  await list.prependItems([
    { ...content, id, senderId: expertId, sentAt: new Date(), deliveredAt: null, readAt: null },
  ]);
}

/** Stores the messages that a waiting question, or an unread thread with a stored copy, has gained. */
async function prefetchMessages({ firebase, expertId, queryCache }: Session, thread: Thread): Promise<void> {
  const chatPath = getThreadPath(thread.id);
  const list = queryCache.getList(getMessagesSource(firebase, chatPath));
  const knownMessages = await list.getKnownItems();
  if (thread.state !== 'awaitingReply' && (!knownMessages || thread.expertUnreadCount === 0)) return;

  // An own message may carry the phone's time, so only an incoming one marks how far the copy reaches.
  const position = knownMessages?.find(({ senderId }) => senderId !== expertId)?.sentAt ?? new Date(0);
  if (list.getState().isLive || position >= thread.lastMessageAt) return;

  const messages = await fetchMessagesAfter(firebase, chatPath, position);
  if (!list.getState().isLive) await list.prependItems(messages);
}

/** Stores the new messages of `thread` and reports them as delivered. */
export async function receiveThreadMessages(session: Session, thread: Thread): Promise<void> {
  await prefetchMessages(session, thread);
  if (thread.expertUnreadCount === 0) return;
  await saveReadCursor(session.firebase, getThreadPath(thread.id), session.expertId, {
    deliveredUpTo: thread.lastMessageAt,
  });
}
