import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/settings/useSignOut';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { SheetMenuRow } from '../common/SheetMenuRow';

function SignOutSheet({ onDismiss }: SheetProps) {
  const { t } = useTranslation();
  const { unsentCount, signOut } = useSignOut();
  const hasUnsent = unsentCount > 0;
  return (
    <ConfirmationSheet
      title={t('settings.signOut.title')}
      body={hasUnsent ? t('settings.signOut.unsentBody', { count: unsentCount }) : t('settings.signOut.body')}
      confirmLabel={hasUnsent ? t('settings.signOut.discard') : t('settings.signOut.confirm')}
      cancelLabel={hasUnsent ? t('settings.signOut.wait') : undefined}
      isDestructive
      isRunning={signOut.isRunning}
      error={signOut.error}
      onConfirm={signOut.runAction}
      onDismiss={onDismiss}
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  return (
    <SheetMenuRow icon="logout" color="danger" title={t('settings.signOut.action')} Sheet={SignOutSheet} />
  );
}
