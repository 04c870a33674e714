import { useTranslation } from 'react-i18next';
import type { SheetProps } from './BottomSheet';
import { ConfirmationSheet } from './ConfirmationSheet';

export function DiscardSheet({ onDiscard, onDismiss }: SheetProps & { onDiscard(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  );
}
