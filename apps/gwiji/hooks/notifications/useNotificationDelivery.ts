import { useEffect } from 'react';
import { acknowledgeNotification, getUnreceivedNotificationsSource } from '../../lib/api/notifications';
import { estimateServerNow } from '../../lib/clockOffset';
import { logFailure } from '../../lib/errors';
import { deliverNotifications } from '../../lib/notifications/delivery';
import { usePreference, useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';
import { useLiveList } from '../common/useLiveList';

/** Passes the expert's `notifications` documents to the system and acknowledges them. */
export function useNotificationDelivery(): void {
  const { pushService } = useServices();
  const { firebase, expertId } = useSession();
  const isAppActive = useIsAppActive();
  const [clockOffsetMs] = usePreference('clockOffsetMs');
  const { items, isLive } = useLiveList(getUnreceivedNotificationsSource(firebase, expertId));

  useEffect(() => {
    if (!isLive || !items?.length) return;
    deliverNotifications(items, {
      pushService,
      isAppActive,
      serverNow: estimateServerNow(clockOffsetMs),
      acknowledgeNotification: (notificationId) => acknowledgeNotification(firebase, notificationId),
    }).catch(logFailure('Delivering notifications'));
  }, [items, isLive, isAppActive, clockOffsetMs, pushService, firebase]);
}
