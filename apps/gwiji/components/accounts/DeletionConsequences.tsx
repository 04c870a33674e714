import { formatTzs } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedIcon, type IconName } from '../common/ThemedIcon';
import { TintedBanner } from '../common/TintedBanner';

function ConsequenceRow({ icon, title }: { icon: IconName; title: string }) {
  return <ListRow title={title} titleVariant="body" leading={<ThemedIcon name={icon} />} />;
}

export function DeletionConsequences({ forfeitedTzs }: { forfeitedTzs: number }) {
  const { t } = useTranslation();
  return (
    <>
      <TintedBanner icon="alert-outline" color="danger" title={t('accounts.deletion.readyTitle')}>
        {t('accounts.deletion.readyBody')}
      </TintedBanner>
      {forfeitedTzs > 0 && (
        <TintedBanner icon="wallet-outline" color="accentText">
          {t('accounts.deletion.forfeit', { amount: formatTzs(forfeitedTzs) })}
        </TintedBanner>
      )}
      <SectionHeading title={t('accounts.deletion.removed.heading')} />
      <RowGroup>
        <ConsequenceRow icon="cellphone" title={t('accounts.deletion.removed.signIn')} />
        <ConsequenceRow icon="card-account-details-outline" title={t('accounts.deletion.removed.profile')} />
        <ConsequenceRow icon="bank-outline" title={t('accounts.deletion.removed.payoutMethods')} />
        <ConsequenceRow icon="account-group-outline" title={t('accounts.deletion.removed.groups')} />
      </RowGroup>
      <SectionHeading title={t('accounts.deletion.kept.heading')} />
      <RowGroup>
        <ConsequenceRow icon="message-text-outline" title={t('accounts.deletion.kept.answers')} />
        <ConsequenceRow icon="receipt-text-outline" title={t('accounts.deletion.kept.ledger')} />
      </RowGroup>
    </>
  );
}
