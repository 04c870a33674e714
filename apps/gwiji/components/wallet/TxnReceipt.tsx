import type { WalletTxn } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { describeTxn } from '../../lib/wallet/descriptions';
import { IconCircle } from '../common/IconCircle';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';
import { TintedPill } from '../common/TintedPill';
import { getTxnAppearance, STATE_APPEARANCE } from './appearance';
import { EarningsReceipt } from './EarningsReceipt';
import { LargeAmount } from './LargeAmount';
import { ReferenceRow } from './ReferenceRow';
import { AmountRow, ValueRow } from './ValueRow';
import { WithdrawalReceipt } from './WithdrawalReceipt';

function ReceiptDetails({ txn }: { txn: WalletTxn }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  switch (txn.type) {
    case 'payment':
    case 'refund':
      return <EarningsReceipt txn={txn} />;
    case 'withdrawal':
    case 'fee':
      return <WithdrawalReceipt txn={txn} />;
    case 'topUp':
      return (
        <>
          <RowGroup>
            <AmountRow label={t('wallet.amounts.gross')} amountTzs={txn.amountTzs} />
            <AmountRow label={t('wallet.amounts.fee')} amountTzs={0} />
            <AmountRow label={t('wallet.amounts.net')} amountTzs={txn.amountTzs} isTotal />
          </RowGroup>
          <RowGroup>
            <ValueRow label={t('wallet.receipt.reason')} value={t('wallet.topUpOrigin')} />
            <ValueRow label={t('wallet.receipt.date')} value={formatDayAndTime(txn.createdAt)} />
            <ReferenceRow reference={txn.id} />
          </RowGroup>
        </>
      );
  }
}

export function TxnReceipt({ txn }: { txn: WalletTxn }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <IconCircle {...getTxnAppearance(txn)} size={56} />
        <ThemedText variant="bodyStrong" align="center">
          {describeTxn(txn, t).title}
        </ThemedText>
        <LargeAmount
          amountTzs={txn.amountTzs}
          color={txn.state === 'failed' ? 'textSecondary' : 'textPrimary'}
        />
        <TintedPill {...STATE_APPEARANCE[txn.state]} label={t(`wallet.states.${txn.state}`)} />
      </View>
      <ReceiptDetails txn={txn} />
    </>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', gap: 6, paddingBottom: 8 } });
