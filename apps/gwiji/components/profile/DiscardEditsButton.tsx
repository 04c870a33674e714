import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { DiscardSheet } from '../common/DiscardSheet';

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
      {isConfirming && <DiscardSheet onDiscard={onDiscard} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
