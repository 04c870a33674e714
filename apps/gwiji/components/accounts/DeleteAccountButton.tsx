import { formatTzs } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ThemedButton } from '../common/ThemedButton';

interface DeleteAccountButtonProps {
  forfeitedTzs: number;
  deletion: Pick<AsyncAction, 'isRunning' | 'error' | 'clearError'>;
  onConfirm(): unknown;
}

export function DeleteAccountButton({ forfeitedTzs, deletion, onConfirm }: DeleteAccountButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deletion.clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <ThemedButton
        variant="danger"
        label={t('accounts.deletion.action')}
        isLoading={deletion.isRunning}
        onPress={openConfirmation}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('accounts.deletion.confirmTitle')}
          body={t('accounts.deletion.confirmBody')}
          confirmLabel={
            forfeitedTzs > 0
              ? t('accounts.deletion.confirmForfeit', { amount: formatTzs(forfeitedTzs) })
              : t('accounts.deletion.confirm')
          }
          cancelLabel={t('accounts.deletion.cancel')}
          isDestructive
          isRunning={deletion.isRunning}
          error={deletion.error}
          requiresConnection
          onConfirm={onConfirm}
          // A running deletion cannot be cancelled, so its sheet stays open.
          onDismiss={() => setIsConfirming(deletion.isRunning)}
        />
      )}
    </>
  );
}
