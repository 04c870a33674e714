import { isPreferenceEnabled, type NotificationPreference } from '@gwiji/domain';
import { saveNotificationPreference } from '../../lib/api/notifications';
import { useExpert, useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function useNotificationPreference(preference: NotificationPreference) {
  const { firebase, expertId } = useSession();
  return {
    isEnabled: isPreferenceEnabled(useExpert(), preference),
    saving: useAsyncAction((isEnabled: boolean) =>
      saveNotificationPreference(firebase, expertId, preference, isEnabled),
    ),
  };
}
