import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { ErrorMessage, type DisplayedError } from './ErrorMessage';
import { ThemedButton } from './ThemedButton';
import { ThemedText } from './ThemedText';
import { TintedBanner } from './TintedBanner';

interface ConfirmationProps extends SheetProps, PropsWithChildren {
  /** States the amount and the consequence. */
  body: string;
  confirmLabel: string;
  onConfirm(): unknown;
  cancelLabel?: string;
  isDestructive?: boolean;
  isRunning?: boolean;
  error?: DisplayedError;
  /** Disables the confirm button and says why. */
  disabledReason?: string | null;
  /** Disables the confirm button while the phone is offline. */
  requiresConnection?: boolean;
}

export function ConfirmationContent({
  body,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive,
  isRunning,
  error,
  disabledReason,
  requiresConnection,
  onDismiss,
  children,
}: ConfirmationProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const blockerText = requiresConnection && !isOnline ? t('common.needsConnection') : disabledReason;
  return (
    <>
      <ThemedText color="textSecondary">{body}</ThemedText>
      {children}
      {blockerText ? (
        <TintedBanner icon="information-outline" color="textSecondary">
          {blockerText}
        </TintedBanner>
      ) : null}
      <ErrorMessage error={error} />
      <ThemedButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        isLoading={isRunning}
        isDisabled={Boolean(blockerText)}
      />
      <ThemedButton
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isRunning}
        onPress={onDismiss}
      />
    </>
  );
}

export function ConfirmationSheet({ title, ...contentProps }: ConfirmationProps & { title: string }) {
  return (
    <BottomSheet title={title} onDismiss={contentProps.onDismiss}>
      <ConfirmationContent {...contentProps} />
    </BottomSheet>
  );
}
