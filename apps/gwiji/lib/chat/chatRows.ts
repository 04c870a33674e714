import { getDayKey, type Message } from '@gwiji/domain';
import type { OutboxEntry } from '../outbox/outbox';

export type DeliveryStatus = 'queued' | 'failed' | 'sent' | 'delivered' | 'read';

export interface ChatRow {
  id: string;
  senderId: string;
  body: string;
  time: Date;
  /** Null for an incoming message. */
  deliveryStatus: DeliveryStatus | null;
  outboxEntry: OutboxEntry | null;
  isFirstOfDay: boolean;
}

function getDeliveryStatus({ readAt, deliveredAt }: Message): DeliveryStatus {
  if (readAt) return 'read';
  return deliveredAt ? 'delivered' : 'sent';
}

/** Joins stored `messages` (newest first) and unsent `entries` (oldest first) into rows, newest first. */
export function buildChatRows(messages: Message[], entries: OutboxEntry[], userId: string): ChatRow[] {
  const unsentRows = entries.map((entry) => ({
    id: entry.id,
    senderId: userId,
    body: entry.body,
    time: entry.queuedAt,
    deliveryStatus: entry.errorCode ? ('failed' as const) : ('queued' as const),
    outboxEntry: entry,
  }));
  // A listener reports a write before the server accepts it, so the outbox entry takes precedence.
  const storedRows = messages
    .filter((message) => !entries.some(({ id }) => id === message.id))
    .map((message) => ({
      id: message.id,
      senderId: message.senderId,
      body: message.body,
      time: message.sentAt,
      deliveryStatus: message.senderId === userId ? getDeliveryStatus(message) : null,
      outboxEntry: null,
    }));

  return [...unsentRows.reverse(), ...storedRows].map((row, index, rows) => {
    const olderRow = rows[index + 1];
    return { ...row, isFirstOfDay: !olderRow || getDayKey(olderRow.time) !== getDayKey(row.time) };
  });
}
