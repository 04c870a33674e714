import { formatFeeRate, type PaymentTxn, type RefundTxn } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { describeTxn } from '../../lib/wallet/descriptions';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { ReferenceRow } from './ReferenceRow';
import { AmountRow, ValueRow } from './ValueRow';

export function EarningsReceipt({ txn }: { txn: PaymentTxn | RefundTxn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const isRefund = txn.type === 'refund';
  const feeLabel = t(isRefund ? 'wallet.amounts.returnedFee' : 'wallet.amounts.platformFee', {
    rate: formatFeeRate(txn.feeBasisPoints),
  });
  const sourceOpeners = {
    question: () => navigation.navigate('Thread', { threadId: txn.refId }),
    call: () => navigation.navigate('CallSummary', { callId: txn.refId }),
    group: () => navigation.navigate('Group', { groupId: txn.refId }),
  };

  return (
    <>
      <RowGroup>
        <AmountRow label={t('wallet.amounts.gross')} amountTzs={txn.grossTzs} />
        <AmountRow label={feeLabel} amountTzs={-txn.feeTzs} />
        <AmountRow label={t('wallet.amounts.net')} amountTzs={txn.amountTzs} isTotal />
      </RowGroup>
      <RowGroup>
        <ValueRow label={t('wallet.receipt.reason')} value={describeTxn(txn, t).detail} />
        <ValueRow label={t('wallet.receipt.date')} value={formatDayAndTime(txn.createdAt)} />
        {isRefund && (
          <ValueRow label={t('wallet.receipt.paymentDate')} value={formatDayAndTime(txn.earnedAt)} />
        )}
        <ReferenceRow reference={txn.id} />
      </RowGroup>
      <ThemedButton
        variant="secondary"
        label={t(`wallet.receipt.open.${txn.source}`)}
        onPress={sourceOpeners[txn.source]}
      />
    </>
  );
}
