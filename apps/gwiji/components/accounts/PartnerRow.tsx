import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkPartner, useUnlinkPartner } from '../../hooks/accounts/usePartnerLink';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useExpert } from '../../hooks/app/useSession';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ConfirmationContent } from '../common/ConfirmationSheet';
import { SheetMenuRow } from '../common/SheetMenuRow';
import { TextField } from '../common/TextField';
import { TintedBanner } from '../common/TintedBanner';

interface PartnerFormProps extends SheetProps {
  disabledReason: string | null;
}

function LinkForm(props: PartnerFormProps) {
  const { t } = useTranslation();
  const linking = useLinkPartner();
  const [partnerId, setPartnerId] = useState('');

  function changePartnerId(nextPartnerId: string): void {
    setPartnerId(nextPartnerId);
    linking.clearError();
  }

  return (
    <ConfirmationContent
      {...props}
      body={t('accounts.partner.body')}
      confirmLabel={t('accounts.partner.link')}
      isRunning={linking.isRunning}
      onConfirm={async () => (await linking.runAction(partnerId)) && props.onDismiss()}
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

function UnlinkForm({ partnerId, ...props }: PartnerFormProps & { partnerId: string }) {
  const { t } = useTranslation();
  const unlinking = useUnlinkPartner();
  return (
    <ConfirmationContent
      {...props}
      body={t('accounts.partner.linkedBody')}
      confirmLabel={t('accounts.partner.unlink')}
      isDestructive
      isRunning={unlinking.isRunning}
      error={unlinking.error}
      onConfirm={async () => (await unlinking.runAction()) && props.onDismiss()}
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
  const formProps = { onDismiss, disabledReason: useIsOnline() ? null : t('common.needsConnection') };
  return (
    <BottomSheet title={t('accounts.partner.title')} onDismiss={onDismiss}>
      {partnerId ? <UnlinkForm {...formProps} partnerId={partnerId} /> : <LinkForm {...formProps} />}
    </BottomSheet>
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
