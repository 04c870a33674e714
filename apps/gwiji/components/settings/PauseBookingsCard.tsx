import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useExpert } from '../../hooks/app/useSession';
import { useSaveSettings } from '../../hooks/profile/useExpertData';
import { ErrorMessage } from '../common/ErrorMessage';
import { RowGroup } from '../common/SurfaceCard';
import { SwitchRow } from '../common/SwitchRow';

export function PauseBookingsCard() {
  const { t } = useTranslation();
  const { bookingsPaused } = useExpert();
  const isOnline = useIsOnline();
  const saving = useSaveSettings();
  const onlineDetail = saving.isRunning ? t('common.saving') : t('settings.pauseDetail');

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('settings.pause')}
          detail={isOnline ? onlineDetail : t('common.needsConnection')}
          isOn={bookingsPaused}
          isDisabled={!isOnline}
          isSaving={saving.isRunning}
          onChange={(isPaused) => saving.runAction({ bookingsPaused: isPaused })}
        />
      </RowGroup>
      <ErrorMessage error={saving.error} />
    </>
  );
}
