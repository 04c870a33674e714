import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

export function DiscardEditsButton({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        variant="text"
        icon="undo"
        label={t('profile.discardEdits')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('common.discard.title')}
          body={t('common.discard.body')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          isDestructive
          onConfirm={onDiscard}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
