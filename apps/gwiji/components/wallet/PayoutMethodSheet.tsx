import { payoutLabelSchema, type PayoutMethod } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import { usePayoutMethodActions } from '../../hooks/wallet/usePayoutMethods';
import { formatDestination } from '../../lib/wallet/descriptions';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { FormSheet } from '../common/FormSheet';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { TextField } from '../common/TextField';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';

interface LabelEditorProps {
  savedLabel: string;
  renaming: AsyncAction<[string]>;
  onDirtyChange(isDirty: boolean): void;
}

function LabelEditor({ savedLabel, renaming, onDirtyChange }: LabelEditorProps) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(savedLabel);
  const errorCode = payoutLabelSchema.safeParse(label).error?.issues[0]?.message;

  function changeLabel(nextLabel: string): void {
    setLabel(nextLabel);
    onDirtyChange(nextLabel !== savedLabel);
  }

  return (
    <>
      <TextField
        label={t('wallet.methods.label')}
        placeholder={t('wallet.methods.labelPlaceholder')}
        value={label}
        onChangeText={changeLabel}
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
  const { renaming, deleting } = usePayoutMethodActions(method.id, onDismiss);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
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
        requiresConnection
        onConfirm={deleting.runAction}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <FormSheet isDirty={isDirty} title={destination} onDismiss={onDismiss}>
      <ThemedText color="textSecondary">{method.holderName}</ThemedText>
      <LabelEditor savedLabel={method.label} renaming={renaming} onDirtyChange={setIsDirty} />
      <ThemedButton
        variant="secondary"
        icon="trash-can-outline"
        label={t('wallet.methods.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </FormSheet>
  );
}
