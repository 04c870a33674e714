import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { PermissionPrompt } from '../../hooks/common/usePermissionPrompt';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({
  prompt: { deniedPermission, dismissDenial },
}: {
  prompt: PermissionPrompt;
}) {
  const { t } = useTranslation();
  if (!deniedPermission) return null;
  return (
    <ConfirmationSheet
      title={t(`media.permissions.${deniedPermission}.title`)}
      body={t(`media.permissions.${deniedPermission}.body`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => Linking.openSettings()}
      onDismiss={dismissDenial}
    />
  );
}
