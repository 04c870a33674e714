// Chat events come from the summary on the thread or group, so deciding needs no read of a message.
import { HOUR_MS, type Group, type Thread } from '@gwiji/domain';
import type { DocumentChange, NotificationEvent } from './notifications';

/** A group that already has unread messages notifies again only after this long without a message. */
const GROUP_IDLE_INTERVAL_MS = HOUR_MS;

function hasNewUnreadMessage(before: Thread | Group, after: Thread | Group): boolean {
  return (
    after.lastMessageAt > before.lastMessageAt &&
    after.lastMessage?.senderId !== after.expertId &&
    after.expertUnreadCount > 0
  );
}

function getMessageEventFields({ id, expertId, lastMessageAt }: Thread | Group) {
  return { key: `${id}_${lastMessageAt.getTime()}`, expertId, refId: id, occurredAt: lastMessageAt };
}

export function findThreadEvent({ before, after: thread }: DocumentChange<Thread>): NotificationEvent | null {
  if (!before && thread.state === 'awaitingReply') {
    return {
      type: 'newQuestion',
      key: thread.id,
      expertId: thread.expertId,
      refId: thread.id,
      occurredAt: thread.createdAt,
      formatText: (texts) => texts.newQuestion(thread),
    };
  }
  if (!before || !hasNewUnreadMessage(before, thread)) return null;
  return {
    type: 'threadMessage',
    ...getMessageEventFields(thread),
    formatText: (texts) => texts.threadMessage(thread),
  };
}

export function findGroupEvent({ before, after: group }: DocumentChange<Group>): NotificationEvent | null {
  if (!before || group.isMuted || !hasNewUnreadMessage(before, group)) return null;
  const idleMs = group.lastMessageAt.getTime() - before.lastMessageAt.getTime();
  if (before.expertUnreadCount > 0 && idleMs < GROUP_IDLE_INTERVAL_MS) return null;
  return {
    type: 'groupMessage',
    ...getMessageEventFields(group),
    formatText: (texts) => texts.groupMessage(group),
  };
}
