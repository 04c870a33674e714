import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../common/DiscardSheet';
import { ThemedButton } from '../common/ThemedButton';

export function DiscardEditsButton({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ThemedButton
        variant="text"
        icon="undo"
        label={t('profile.discardEdits')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DiscardSheet onDiscard={onDiscard} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
