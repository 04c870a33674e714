import { getNotificationTag, pushMessageSchema, type ExpertNotification } from '@gwiji/domain';
import type { PushService } from '../../services/pushService';
import { logFailure } from '../errors';

interface DeliveryOptions {
  pushService: Pick<PushService, 'showMessage' | 'getPermission'>;
  isAppActive: boolean;
  serverNow: Date;
  acknowledgeNotification(notificationId: string): Promise<void>;
}

/** Displays and acknowledges `notifications`, which are ordered oldest first. */
export async function deliverNotifications(
  notifications: ExpertNotification[],
  { pushService, isAppActive, serverNow, acknowledgeNotification }: DeliveryOptions,
): Promise<void> {
  // An acknowledgement stops the SMS, so it waits until the expert can see the app or the notification.
  if (!isAppActive && (await pushService.getPermission()) !== 'granted') return;

  const newestByTag = new Map(
    notifications.map((notification) => [getNotificationTag(notification), notification]),
  );
  for (const notification of newestByTag.values()) {
    if (notification.expiresAt > serverNow)
      await pushService.showMessage(pushMessageSchema.parse(notification), notification.pushedToken);
  }
  for (const { id } of notifications)
    acknowledgeNotification(id).catch(logFailure(`Acknowledging notification ${id}`));
}
