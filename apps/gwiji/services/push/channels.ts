import { CHANNEL_IDS, type ChannelId } from '@gwiji/domain';
import * as Notifications from 'expo-notifications';

const { AndroidAudioUsage, AndroidImportance } = Notifications;

// Android fixes these settings when it creates a channel; a change needs a new channel id.
const CHANNEL_SETTINGS: Record<ChannelId, Omit<Notifications.NotificationChannelInput, 'name'>> = {
  calls: {
    importance: AndroidImportance.MAX,
    vibrationPattern: [0, 800, 400, 800, 400, 800],
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
  },
  paidWork: { importance: AndroidImportance.HIGH },
  messages: { importance: AndroidImportance.HIGH },
  groups: { importance: AndroidImportance.DEFAULT },
  reminders: { importance: AndroidImportance.HIGH },
  account: { importance: AndroidImportance.DEFAULT },
};

export async function setChannelNames(getName: (channelId: ChannelId) => string): Promise<void> {
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: getName(channelId),
      enableVibrate: true,
      ...CHANNEL_SETTINGS[channelId],
    });
  }
}
