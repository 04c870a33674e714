import { FALLBACK_DELAY_MINUTES, MAX_FALLBACKS_PER_DAY, type NotificationPreference } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useNotificationPreference } from '../../hooks/notifications/useNotificationPreference';
import { CALL_LEAD_MINUTES, DEADLINE_LEAD_HOURS } from '../../lib/notifications/reminders';
import { ErrorMessage } from '../common/ErrorMessage';
import { SwitchRow } from '../common/SwitchRow';

const DETAIL_PARAMETERS: Partial<Record<NotificationPreference, Record<string, number>>> = {
  callReminders: CALL_LEAD_MINUTES,
  deadlineReminders: DEADLINE_LEAD_HOURS,
  contactFallback: { minutes: FALLBACK_DELAY_MINUTES, limit: MAX_FALLBACKS_PER_DAY },
};

export function PreferenceRow({ preference }: { preference: NotificationPreference }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isEnabled, saving } = useNotificationPreference(preference);

  return (
    <View style={saving.error && styles.withError}>
      <SwitchRow
        title={t(`notifications.preferences.${preference}.title`)}
        detail={t(`notifications.preferences.${preference}.detail`, {
          replace: DETAIL_PARAMETERS[preference],
        })}
        isOn={isEnabled}
        isDisabled={!isOnline}
        isSaving={saving.isRunning}
        onChange={saving.runAction}
      />
      <ErrorMessage error={saving.error} />
    </View>
  );
}

const styles = StyleSheet.create({ withError: { paddingBottom: GAP } });
