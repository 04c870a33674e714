import { formatSignedInteger, type WalletTxn } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../../lib/dates';
import { describeTxn } from '../../lib/wallet/descriptions';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

export const WalletTxnRow = memo(function WalletTxnRow({ txn }: { txn: WalletTxn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRefund = txn.type === 'refund';
  const { title, detail } = describeTxn(txn, t);

  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId: txn.refId })}>
      <ListRow
        title={title}
        detail={`${detail} · ${formatClockTime(txn.createdAt)}`}
        leading={
          isRefund ? (
            <IconCircle icon="arrow-u-left-top" color="danger" />
          ) : (
            <IconCircle icon="message-text-outline" color="success" />
          )
        }
        trailing={
          <ThemedText variant="amount" color={isRefund ? 'textPrimary' : 'success'}>
            {formatSignedInteger(txn.amountTzs)}
          </ThemedText>
        }
      />
    </Touchable>
  );
});
