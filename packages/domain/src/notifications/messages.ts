import { z } from 'zod';
import { documentIdSchema } from '../common';
import type { NotificationPreference } from './settings';

/** Android notification channels. */
export const CHANNEL_IDS = ['calls', 'paidWork', 'messages', 'groups', 'reminders', 'account'] as const;
export type ChannelId = (typeof CHANNEL_IDS)[number];

/** What a notification is about. Its `refId` is the id of that thread, call, group, withdrawal or expert. */
type NotificationSubject =
  'thread' | 'call' | 'groupChat' | 'groupRequests' | 'groupMembers' | 'withdrawal' | 'verification';

interface TypeDefinition {
  preference: NotificationPreference;
  channelId: ChannelId;
  subject: NotificationSubject;
}

/** The device schedules the reminders; the server creates every other type. */
export const NOTIFICATION_TYPES = {
  newQuestion: { preference: 'questions', channelId: 'paidWork', subject: 'thread' },
  threadMessage: { preference: 'threadMessages', channelId: 'messages', subject: 'thread' },
  newBooking: { preference: 'bookings', channelId: 'paidWork', subject: 'call' },
  incomingCall: { preference: 'incomingCalls', channelId: 'calls', subject: 'call' },
  missedCall: { preference: 'incomingCalls', channelId: 'paidWork', subject: 'call' },
  joinRequest: { preference: 'joinRequests', channelId: 'paidWork', subject: 'groupRequests' },
  newMember: { preference: 'newMembers', channelId: 'groups', subject: 'groupMembers' },
  groupMessage: { preference: 'groupMessages', channelId: 'groups', subject: 'groupChat' },
  withdrawalResult: { preference: 'withdrawals', channelId: 'account', subject: 'withdrawal' },
  verificationResult: { preference: 'verification', channelId: 'account', subject: 'verification' },
  callReminder: { preference: 'callReminders', channelId: 'reminders', subject: 'call' },
  questionReminder: { preference: 'deadlineReminders', channelId: 'reminders', subject: 'thread' },
  joinRequestReminder: { preference: 'deadlineReminders', channelId: 'reminders', subject: 'groupRequests' },
} satisfies Record<string, TypeDefinition>;
export type NotificationType = keyof typeof NOTIFICATION_TYPES;

export const pushMessageSchema = z.object({
  id: z.string(),
  expertId: documentIdSchema,
  type: z.enum(Object.keys(NOTIFICATION_TYPES) as NotificationType[]),
  refId: documentIdSchema,
  title: z.string(),
  body: z.string(),
});
export type PushMessage = z.output<typeof pushMessageSchema>;

/** A notification replaces the earlier one with the same tag in the system tray. */
export function getNotificationTag({ type, refId }: Pick<PushMessage, 'type' | 'refId'>): string {
  return `${NOTIFICATION_TYPES[type].subject}_${refId}`;
}
