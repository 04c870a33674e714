import { useExpert } from '../../hooks/app/useSession';
import { useNotificationDelivery } from '../../hooks/notifications/useNotificationDelivery';
import { useNotificationRouting } from '../../hooks/notifications/useNotificationRouting';
import { useOpenChatFilter } from '../../hooks/notifications/useOpenChatFilter';
import { usePushCleanup } from '../../hooks/notifications/usePushCleanup';
import { usePushRegistration } from '../../hooks/notifications/usePushRegistration';
import { useReminders } from '../../hooks/notifications/useReminders';

function ReminderSync() {
  useReminders();
  return null;
}

/** Connects the session to the PushService. It must be mounted inside the navigation container. */
export function NotificationSync() {
  const { verifiedAt } = useExpert();
  usePushRegistration();
  usePushCleanup();
  useOpenChatFilter();
  useNotificationRouting();
  useNotificationDelivery();
  return verifiedAt ? <ReminderSync /> : null;
}
