import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/app/useRuntime';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { ErrorMessage } from '../common/ErrorMessage';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/SurfaceCard';

export function SystemSettingsCard() {
  const { t } = useTranslation();
  const { pushService } = useServices();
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
        {pushService.requiresExactAlarmAccess && (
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
