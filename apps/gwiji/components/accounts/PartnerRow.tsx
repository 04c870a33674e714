import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkPartner, useUnlinkPartner } from '../../hooks/accounts/usePartnerLink';
import { useExpert } from '../../hooks/app/useSession';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationContent } from '../common/ConfirmationSheet';
import { FormSheet } from '../common/FormSheet';
import { SheetMenuRow } from '../common/SheetMenuRow';
import { TextField } from '../common/TextField';
import { TintedBanner } from '../common/TintedBanner';

function LinkForm({ onDirtyChange, onDismiss }: SheetProps & { onDirtyChange(isDirty: boolean): void }) {
  const { t } = useTranslation();
  const linking = useLinkPartner();
  const [partnerId, setPartnerId] = useState('');

  function changePartnerId(nextPartnerId: string): void {
    setPartnerId(nextPartnerId);
    onDirtyChange(nextPartnerId !== '');
    linking.clearError();
  }

  return (
    <ConfirmationContent
      requiresConnection
      body={t('accounts.partner.body')}
      confirmLabel={t('accounts.partner.link')}
      isRunning={linking.isRunning}
      onConfirm={async () => (await linking.runAction(partnerId)) && onDismiss()}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('accounts.partner.label')}
        autoCapitalize="none"
        autoCorrect={false}
        value={partnerId}
        onChangeText={changePartnerId}
        error={linking.error}
      />
    </ConfirmationContent>
  );
}

function UnlinkForm({ partnerId, onDismiss }: SheetProps & { partnerId: string }) {
  const { t } = useTranslation();
  const unlinking = useUnlinkPartner();
  return (
    <ConfirmationContent
      requiresConnection
      body={t('accounts.partner.linkedBody')}
      confirmLabel={t('accounts.partner.unlink')}
      isDestructive
      isRunning={unlinking.isRunning}
      error={unlinking.error}
      onConfirm={async () => (await unlinking.runAction()) && onDismiss()}
      onDismiss={onDismiss}
    >
      <TintedBanner icon="link-variant" color="success" title={partnerId}>
        {t('accounts.partner.linked')}
      </TintedBanner>
    </ConfirmationContent>
  );
}

function PartnerSheet({ onDismiss }: SheetProps) {
  const { t } = useTranslation();
  // The listener can report the change before the request returns, which would swap the open form.
  const [partnerId] = useState(useExpert().partnerId);
  const [isDirty, setIsDirty] = useState(false);
  return (
    <FormSheet isDirty={isDirty} title={t('accounts.partner.title')} onDismiss={onDismiss}>
      {partnerId ? (
        <UnlinkForm partnerId={partnerId} onDismiss={onDismiss} />
      ) : (
        <LinkForm onDirtyChange={setIsDirty} onDismiss={onDismiss} />
      )}
    </FormSheet>
  );
}

export function PartnerRow() {
  const { t } = useTranslation();
  const { partnerId } = useExpert();
  return (
    <SheetMenuRow
      icon="link-variant"
      title={t('accounts.partner.title')}
      value={partnerId ? t('accounts.partner.linked') : t('accounts.partner.notLinked')}
      Sheet={PartnerSheet}
    />
  );
}
