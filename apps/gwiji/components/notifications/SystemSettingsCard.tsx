import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { ErrorMessage } from '../common/ErrorMessage';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/SurfaceCard';

/** From Android 12 on, an alarm is exact only with the "Alarms and reminders" access. */
const EXACT_ALARM_API_LEVEL = 31;

export function SystemSettingsCard() {
  const { t } = useTranslation();
  const openingSettings = useAsyncAction(() => Linking.openSettings());
  const openingAlarms = useAsyncAction(() =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  );

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="volume-high"
          title={t('notifications.sound.title')}
          detail={t('notifications.sound.detail')}
          onPress={openingSettings.runAction}
        />
        {Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL && (
          <MenuRow
            icon="alarm"
            title={t('notifications.exactAlarms.title')}
            detail={t('notifications.exactAlarms.detail')}
            onPress={openingAlarms.runAction}
          />
        )}
      </RowGroup>
      <ErrorMessage error={openingSettings.error ?? openingAlarms.error} />
    </>
  );
}
