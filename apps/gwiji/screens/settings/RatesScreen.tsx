import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OnlineActionButton } from '../../components/common/OnlineActionButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ThemedText } from '../../components/common/ThemedText';
import { BackBar } from '../../components/common/TitleBar';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { RateFields } from '../../components/profile/RateFields';
import { useRatesForm } from '../../hooks/settings/useRatesForm';

export function RatesScreen() {
  const { t } = useTranslation();
  const { form, isDirty, isValid, isSaved, saving, saveRates } = useRatesForm();
  return (
    <ScreenFrame>
      <BackBar title={t('settings.ratesTitle')} />
      <ScrollContent
        footer={
          <OnlineActionButton
            label={t('common.save')}
            action={saving}
            isDisabled={!isDirty || !isValid}
            onPress={saveRates}
          />
        }
      >
        <ThemedText color="textSecondary">{t('settings.ratesBody')}</ThemedText>
        <FormProvider {...form}>
          <RateFields />
        </FormProvider>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSaved} />
    </ScreenFrame>
  );
}
