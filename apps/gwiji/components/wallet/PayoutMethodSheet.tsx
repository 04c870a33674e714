import { payoutLabelSchema, type PayoutMethod } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import { usePayoutMethodActions } from '../../hooks/wallet/usePayoutMethods';
import { formatDestination } from '../../lib/wallet/descriptions';
import { ActionButton } from '../common/ActionButton';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { TextField } from '../common/TextField';
import { ThemedText } from '../common/ThemedText';

function LabelEditor({ savedLabel, renaming }: { savedLabel: string; renaming: AsyncAction<[string]> }) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(savedLabel);
  const errorCode = payoutLabelSchema.safeParse(label).error?.issues[0]?.message;
  return (
    <>
      <TextField
        label={t('wallet.methods.label')}
        placeholder={t('wallet.methods.labelPlaceholder')}
        value={label}
        onChangeText={setLabel}
        error={errorCode}
      />
      <OnlineActionButton
        label={t('common.save')}
        action={renaming}
        isDisabled={label === savedLabel || errorCode !== undefined}
        onPress={() => renaming.runAction(label)}
      />
    </>
  );
}

export function PayoutMethodSheet({ method, onDismiss }: SheetProps & { method: PayoutMethod }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { renaming, deleting } = usePayoutMethodActions(method.id, onDismiss);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const destination = formatDestination(method, t);

  if (isConfirmingDeletion) {
    return (
      <ConfirmationSheet
        title={t('wallet.methods.deleteTitle', { destination })}
        body={t('wallet.methods.deleteBody')}
        confirmLabel={t('common.delete')}
        isDestructive
        isRunning={deleting.isRunning}
        error={deleting.error}
        disabledReason={isOnline ? null : t('common.needsConnection')}
        onConfirm={deleting.runAction}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet title={destination} onDismiss={onDismiss}>
      <ThemedText color="textSecondary">{method.holderName}</ThemedText>
      <LabelEditor savedLabel={method.label} renaming={renaming} />
      <ActionButton
        variant="secondary"
        icon="trash-can-outline"
        label={t('wallet.methods.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </BottomSheet>
  );
}
