import { calculateBackoffMs, MINUTE_MS, SECOND_MS } from '@gwiji/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { savePushToken } from '../../lib/api/notifications';
import { logFailure } from '../../lib/errors';
import { useIsOnline, useServices } from '../app/useRuntime';
import { useExpert } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';
import { useExpertDocument } from '../profile/useExpertData';

const RETRY_POLICY = { initialDelayMs: 2 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };

/** Sets up the channels, the permission and the token of this device. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { firebase, pushService } = useServices();
  const { id: expertId, status, pushToken } = useExpert();
  const { isLive } = useExpertDocument();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const hasSubmittedProfile = status !== 'draft';

  useEffect(() => {
    pushService
      .setChannelNames((channelId) => t(`notifications.channels.${channelId}`))
      .catch(logFailure('Creating the notification channels'));
  }, [pushService, t]);

  // The review result is the first notification, so the prompt waits until the expert expects one.
  useEffect(() => {
    if (hasSubmittedProfile)
      pushService.requestPermission().catch(logFailure('Requesting the notification permission'));
  }, [pushService, hasSubmittedProfile]);

  // A change of the stored token does not trigger this, or two devices would overwrite each other forever.
  const registerDevice = useEffectEvent(async () => {
    const registration = await pushService.register();
    if (registration && registration.pushToken !== pushToken)
      await savePushToken(firebase, expertId, registration);
  });
  useEffect(() => {
    if (!isLive || !isOnline || !isAppActive) return;
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout>;

    function attemptRegistration(retryIndex: number): void {
      registerDevice().catch((error: unknown) => {
        logFailure('Registering the push token')(error);
        const delayMs = calculateBackoffMs(retryIndex, RETRY_POLICY);
        if (isCurrent) retryTimer = setTimeout(() => attemptRegistration(retryIndex + 1), delayMs);
      });
    }

    attemptRegistration(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [isLive, isOnline, isAppActive]);
}
