import type { PropsWithChildren } from 'react';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import type { SheetProps } from './BottomSheet';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DestructiveActionSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  action: AsyncAction;
}

/** Confirms an `action` that needs the server, and closes when it has succeeded. */
export function DestructiveActionSheet({ action, ...sheetProps }: DestructiveActionSheetProps) {
  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      isRunning={action.isRunning}
      error={action.error}
      requiresConnection
      onConfirm={async () => (await action.runAction()) && sheetProps.onDismiss()}
    />
  );
}
