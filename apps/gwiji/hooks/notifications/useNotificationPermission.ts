import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { logFailure } from '../../lib/errors';
import type { NotificationPermission } from '../../services/pushService';
import { useServices } from '../app/useRuntime';
import { useAsyncAction } from '../common/useAsyncAction';
import { useIsAppActive } from '../common/useIsAppActive';

/** `permission` is null until it is known. It is read again on return from the system settings. */
export function useNotificationPermission() {
  const { pushService } = useServices();
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    if (isAppActive && isFocused)
      pushService.getPermission().then(setPermission, logFailure('Reading the notification permission'));
  }, [pushService, isAppActive, isFocused]);

  const enabling = useAsyncAction(async () => {
    if (permission === 'blocked') await Linking.openSettings();
    else setPermission(await pushService.requestPermission());
  });
  return { permission, enabling };
}
