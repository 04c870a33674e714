import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { IconAction } from '../../components/common/IconAction';
import { OnlineActionButton } from '../../components/common/OnlineActionButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextField } from '../../components/common/TextField';
import { BackBar } from '../../components/common/TitleBar';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { useSavedReplyEditor } from '../../hooks/chat/useSavedReplies';
import type { ScreenProps } from '../../navigation/routes';

export function SavedReplyEditorScreen({ route: { params } }: ScreenProps<'SavedReplyEditor'>) {
  const { t } = useTranslation();
  const { body, setBody, isDirty, isFinished, saving, deletion } = useSavedReplyEditor(params);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <ScreenFrame>
      <BackBar title={params.replyId ? t('chat.savedReplies.edit') : t('chat.savedReplies.create')}>
        {params.replyId ? (
          <IconAction
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        ) : null}
      </BackBar>
      <ScrollContent
        footer={<OnlineActionButton label={t('common.save')} action={saving} onPress={saving.runAction} />}
      >
        <TextField
          label={t('chat.savedReplies.label')}
          autoFocus
          multiline
          value={body}
          onChangeText={setBody}
        />
      </ScrollContent>
      {isConfirmingDeletion && !isFinished && (
        <ConfirmationSheet
          title={t('chat.savedReplies.deleteTitle')}
          body={t('chat.savedReplies.deleteBody')}
          confirmLabel={t('chat.savedReplies.deleteConfirm')}
          isDestructive
          isRunning={deletion.isRunning}
          error={deletion.error}
          requiresConnection
          onConfirm={deletion.runAction}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isFinished} />
    </ScreenFrame>
  );
}
