import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS } from '../../constants/theme';
import { useExpert } from '../../hooks/app/useSession';
import { useBackButton } from '../../hooks/common/useBackButton';
import { UploadCountContext } from '../../hooks/profile/useFileUpload';
import type { ProfileEditorInput } from '../../hooks/profile/useProfileDraft';
import { useProfileEditor } from '../../hooks/profile/useProfileEditor';
import { DiscardSheet } from '../common/DiscardSheet';
import { contentStyles, ScrollContent } from '../common/ScrollContent';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';
import { BackBar } from '../common/TitleBar';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { AccountMenu } from '../settings/AccountMenu';
import { AboutStep } from './AboutStep';
import { AvailabilityStep } from './AvailabilityStep';
import { CredentialsStep } from './CredentialsStep';
import { DiscardEditsButton } from './DiscardEditsButton';
import { ProfileEditorFooter } from './ProfileEditorFooter';
import { RateFields } from './RateFields';

const STEP_COMPONENTS = {
  about: AboutStep,
  credentials: CredentialsStep,
  rates: RateFields,
  availability: AvailabilityStep,
};

export function ProfileEditor({ input }: { input: ProfileEditorInput }) {
  const { t } = useTranslation();
  const { status } = useExpert();
  const editor = useProfileEditor(input);
  const { stepName, stepIndex, stepCount, needsReview } = editor;
  const [uploadCount, setUploadCount] = useState(0);
  const StepFields = STEP_COMPONENTS[stepName];
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const isUploading = uploadCount > 0;

  function openPreviousStep(): void {
    setIsConfirmingBack(false);
    editor.openPreviousStep();
  }

  // Leaving a step cancels its uploads.
  const handleBack = isUploading ? () => setIsConfirmingBack(true) : openPreviousStep;
  useBackButton(useIsFocused() && stepIndex > 0, handleBack);

  return (
    <FormProvider {...editor.form}>
      <BackBar title={t('profile.title')} onBack={stepIndex > 0 ? handleBack : undefined}>
        <ThemedText variant="detail" color="textSecondary">
          {t('profile.stepCounter', { number: stepIndex + 1, total: stepCount })}
        </ThemedText>
        <AccountMenu />
      </BackBar>
      <View aria-hidden style={contentStyles.fixed}>
        <ProgressBar progress={(stepIndex + 1) / stepCount} style={styles.progressBar} />
      </View>
      <ScrollContent
        key={stepName}
        footer={<ProfileEditorFooter editor={editor} isUploading={isUploading} />}
      >
        <View>
          <ThemedText role="heading" variant="headline">
            {t(`profile.steps.${stepName}.title`)}
          </ThemedText>
          <ThemedText color="textSecondary">{t(`profile.steps.${stepName}.body`)}</ThemedText>
        </View>
        {status === 'verified' && (
          <TintedBanner
            icon={needsReview ? 'alert-outline' : 'check-decagram-outline'}
            color={needsReview ? 'accentText' : 'info'}
          >
            {needsReview ? t('profile.reverification.required') : t('profile.reverification.hint')}
          </TintedBanner>
        )}
        <UploadCountContext value={setUploadCount}>
          <StepFields />
        </UploadCountContext>
        {editor.isEdited && status !== 'draft' && <DiscardEditsButton onDiscard={editor.discardEdits} />}
      </ScrollContent>
      <UnsavedChangesGuard isDirty={isUploading} />
      {isConfirmingBack && (
        <DiscardSheet onDiscard={openPreviousStep} onDismiss={() => setIsConfirmingBack(false)} />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ progressBar: { borderRadius: RADIUS.pill } });
