import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExpert } from '../../hooks/app/useSession';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import type { ProfileEditorState } from '../../hooks/profile/useProfileEditor';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';

function SubmitButton({ submission, isDisabled }: { submission: AsyncAction; isDisabled: boolean }) {
  const { t } = useTranslation();
  const isVerified = useExpert().status === 'verified';
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  return (
    <>
      <OnlineActionButton
        label={t('profile.submit')}
        action={submission}
        isDisabled={isDisabled}
        onPress={isVerified ? () => setIsWarningOpen(true) : submission.runAction}
      />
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
    </>
  );
}

/** Edits that need no review can be saved from any step. */
export function ProfileEditorFooter({
  editor,
  isUploading,
}: {
  editor: ProfileEditorState;
  isUploading: boolean;
}) {
  const { t } = useTranslation();
  const { isLastStep, hasErrors, isValid, isEdited, needsReview, submission, saving } = editor;
  if (isLastStep && needsReview) return <SubmitButton submission={submission} isDisabled={hasErrors} />;

  const isSaveOffered = !needsReview && (isEdited || isLastStep);
  return (
    <>
      {hasErrors && (
        <ThemedText variant="detail" color="textSecondary" align="center">
          {t('profile.fixFields')}
        </ThemedText>
      )}
      {isSaveOffered && (
        <OnlineActionButton
          label={t('profile.saveChanges')}
          action={saving}
          isDisabled={!isEdited || !isValid || isUploading}
          onPress={saving.runAction}
        />
      )}
      {!isLastStep && (
        <ThemedButton
          variant={isSaveOffered ? 'secondary' : 'primary'}
          label={t('common.continue')}
          isDisabled={hasErrors || isUploading}
          onPress={editor.openNextStep}
        />
      )}
    </>
  );
}
