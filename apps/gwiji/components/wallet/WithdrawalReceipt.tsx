import type { WithdrawalTxn } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { describeWithdrawalState } from '../../lib/wallet/descriptions';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { TintedBanner } from '../common/TintedBanner';
import { STATE_APPEARANCE } from './appearance';
import { DestinationRow } from './DestinationRow';
import { ReferenceRow } from './ReferenceRow';
import { ValueRow } from './ValueRow';
import { WithdrawalAmounts } from './WithdrawalSummary';

export function WithdrawalDetails({ txn }: { txn: WithdrawalTxn }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  return (
    <RowGroup>
      <DestinationRow destination={txn.destination} />
      <ValueRow label={t('wallet.receipt.date')} value={formatDayAndTime(txn.createdAt)} />
      <ReferenceRow reference={txn.id} />
    </RowGroup>
  );
}

export function WithdrawalReceipt({ txn }: { txn: WithdrawalTxn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {txn.state === 'failed' && (
        <TintedBanner {...STATE_APPEARANCE.failed}>{describeWithdrawalState(txn, t)}</TintedBanner>
      )}
      <WithdrawalAmounts amounts={txn.breakdown} state={txn.state} />
      <WithdrawalDetails txn={txn} />
      {txn.type === 'fee' && (
        <ThemedButton
          variant="secondary"
          label={t('wallet.receipt.openWithdrawal')}
          onPress={() => navigation.navigate('Receipt', { txnId: txn.refId })}
        />
      )}
    </>
  );
}
