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
import { ActionButton } from '../common/ActionButton';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { contentStyles, ScrollContent } from '../common/ScrollContent';
import { ThemedText } from '../common/ThemedText';
import { BackBar } from '../common/TitleBar';
import { AccountMenu } from '../settings/AccountMenu';
import { AboutStep } from './AboutStep';
import { AvailabilityStep } from './AvailabilityStep';
import { CredentialsStep } from './CredentialsStep';
import { RateFields } from './RateFields';

const STEP_COMPONENTS = {
  about: AboutStep,
  credentials: CredentialsStep,
  rates: RateFields,
  availability: AvailabilityStep,
};

export function ProfileEditor({ input, onSubmitted }: { input: ProfileEditorInput; onSubmitted(): void }) {
  const { t } = useTranslation();
  const isVerified = useExpert().status === 'verified';
  const editor = useProfileEditor(input, onSubmitted);
  const { stepName, stepIndex, stepCount, submission, hasErrors } = editor;
  const [uploadCount, setUploadCount] = useState(0);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const StepFields = STEP_COMPONENTS[stepName];
  useBackButton(useIsFocused() && stepIndex > 0, editor.openPreviousStep);

  const footer = editor.isLastStep ? (
    <OnlineActionButton
      label={t('profile.submit')}
      action={submission}
      isDisabled={hasErrors}
      onPress={isVerified ? () => setIsWarningOpen(true) : submission.runAction}
    />
  ) : (
    <>
      {hasErrors && (
        <ThemedText variant="detail" color="textSecondary" align="center">
          {t('profile.fixFields')}
        </ThemedText>
      )}
      <ActionButton
        label={t('common.continue')}
        isDisabled={hasErrors || uploadCount > 0}
        onPress={editor.openNextStep}
      />
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <BackBar title={t('profile.title')} onBack={stepIndex > 0 ? editor.openPreviousStep : undefined}>
        <ThemedText variant="detail" color="textSecondary">
          {t('profile.stepCounter', { number: stepIndex + 1, total: stepCount })}
        </ThemedText>
        <AccountMenu />
      </BackBar>
      <View aria-hidden style={contentStyles.fixed}>
        <ProgressBar progress={(stepIndex + 1) / stepCount} style={styles.progressBar} />
      </View>
      <ScrollContent key={stepName} footer={footer}>
        <View>
          <ThemedText role="heading" variant="headline">
            {t(`profile.steps.${stepName}.title`)}
          </ThemedText>
          <ThemedText color="textSecondary">{t(`profile.steps.${stepName}.body`)}</ThemedText>
        </View>
        <UploadCountContext value={setUploadCount}>
          <StepFields />
        </UploadCountContext>
      </ScrollContent>
      {isWarningOpen && (
        <ConfirmationSheet
          title={t('profile.reverification.title')}
          body={t('profile.reverification.body')}
          confirmLabel={t('profile.reverification.confirm')}
          isRunning={submission.isRunning}
          error={submission.error}
          onConfirm={submission.runAction}
          onDismiss={() => setIsWarningOpen(false)}
        />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ progressBar: { borderRadius: RADIUS.pill } });
