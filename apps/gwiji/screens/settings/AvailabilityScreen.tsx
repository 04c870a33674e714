import { useTranslation } from 'react-i18next';
import { ScheduleEditor } from '../../components/availability/ScheduleEditor';
import { OnlineActionButton } from '../../components/common/OnlineActionButton';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ThemedText } from '../../components/common/ThemedText';
import { BackBar } from '../../components/common/TitleBar';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { useAvailabilityForm } from '../../hooks/settings/useAvailabilityForm';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { loadState, slots, setSlots, isDirty, isSaved, saving, saveSlots } = useAvailabilityForm();
  if (!slots) return <PendingScreen title={t('availability.title')} layout="rows" loadState={loadState} />;

  return (
    <ScreenFrame>
      <BackBar title={t('availability.title')} />
      <ScrollContent
        footer={
          <OnlineActionButton
            label={t('common.save')}
            action={saving}
            isDisabled={!isDirty}
            onPress={saveSlots}
          />
        }
      >
        <ThemedText color="textSecondary">{t('profile.steps.availability.body')}</ThemedText>
        <ScheduleEditor slots={slots} onChange={setSlots} />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSaved} />
    </ScreenFrame>
  );
}
