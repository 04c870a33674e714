import { getNotificationTag, NOTIFICATION_TYPES, pushMessageSchema, type PushMessage } from '@gwiji/domain';
import * as Notifications from 'expo-notifications';
import { shallow } from 'zustand/vanilla/shallow';
import type { Reminder } from '../pushService';

/** Returns undefined for a notification of another origin, such as the foreground service of a call. */
export function parseMessage({ content }: Notifications.NotificationRequest): PushMessage | undefined {
  return pushMessageSchema.safeParse(content.data).data;
}

function createContent(message: PushMessage): Notifications.NotificationContentInput {
  return { title: message.title, body: message.body, data: message, sound: true };
}

export async function presentMessage(message: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: getNotificationTag(message),
    content: createContent(message),
    trigger: { channelId: NOTIFICATION_TYPES[message.type].channelId },
  });
}

export async function dismissMessages(isObsolete: (message: PushMessage) => boolean): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const message = parseMessage(request);
    if (message && isObsolete(message)) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export async function setReminders(reminders: Reminder[]): Promise<void> {
  const unscheduledById = new Map(reminders.map((reminder) => [reminder.message.id, reminder]));
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const reminder = unscheduledById.get(request.identifier);
    if (reminder && shallow(parseMessage(request), reminder.message))
      unscheduledById.delete(request.identifier);
    else await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }

  for (const { dueAt, message } of unscheduledById.values()) {
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: createContent(message),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: NOTIFICATION_TYPES[message.type].channelId,
      },
    });
  }
}
