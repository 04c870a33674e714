import { getDayKey, type Message, type MessageContent } from '@gwiji/domain';
import type { OutboxEntry } from '../outbox/outboxEntries';

export type MessageDeliveryStatus = 'queued' | 'failed' | 'sent' | 'delivered' | 'read';

/** Each field is a primitive or an object that changes only with its message, so a row can be memoised. */
export interface ChatRow {
  id: string;
  senderId: string;
  content: MessageContent;
  time: Date;
  /** Null for an incoming message. */
  deliveryStatus: MessageDeliveryStatus | null;
  /** Null until the server has the message. */
  message: Message | null;
  /** Null once the server has the message. */
  outboxEntry: OutboxEntry | null;
  isNewestOwn: boolean;
  isFirstOfDay: boolean;
  /** Whether the row above is from another sender or day. */
  isFirstOfSender: boolean;
}

function getDeliveryStatus({ readAt, deliveredAt }: Message): MessageDeliveryStatus {
  if (readAt) return 'read';
  return deliveredAt ? 'delivered' : 'sent';
}

/** Joins stored `messages` (newest first) and unsent `entries` (oldest first) into rows, newest first. */
export function buildChatRows(messages: Message[], entries: OutboxEntry[], userId: string): ChatRow[] {
  const unsentRows = entries.map((entry) => ({
    id: entry.id,
    senderId: userId,
    content: entry.content,
    time: entry.queuedAt,
    deliveryStatus: entry.errorCode ? ('failed' as const) : ('queued' as const),
    message: null,
    outboxEntry: entry,
  }));
  // A listener reports a write before the server accepts it, so the outbox entry takes precedence.
  const storedRows = messages
    .filter((message) => !entries.some(({ id }) => id === message.id))
    .map((message) => ({
      id: message.id,
      senderId: message.senderId,
      content: message,
      time: message.sentAt,
      deliveryStatus: message.senderId === userId ? getDeliveryStatus(message) : null,
      message,
      outboxEntry: null,
    }));
  const newestOwnRow = storedRows.find(({ message }) => message.senderId === userId && !message.deletedAt);

  return [...unsentRows.reverse(), ...storedRows].map((row, index, rows) => {
    const olderRow = rows[index + 1];
    const isFirstOfDay = !olderRow || getDayKey(olderRow.time) !== getDayKey(row.time);
    return {
      ...row,
      isNewestOwn: row === newestOwnRow,
      isFirstOfDay,
      isFirstOfSender: isFirstOfDay || olderRow.senderId !== row.senderId,
    };
  });
}
