import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface DestructiveActionSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  body: string;
  confirmLabel: string;
  action: AsyncAction;
}

/** Confirms an `action` that needs the server, and closes when it has succeeded. */
export function DestructiveActionSheet({ action, ...sheetProps }: DestructiveActionSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      isRunning={action.isRunning}
      error={action.error}
      disabledReason={isOnline ? null : t('common.needsConnection')}
      onConfirm={async () => (await action.runAction()) && sheetProps.onDismiss()}
    />
  );
}
