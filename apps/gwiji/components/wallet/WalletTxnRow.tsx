import { formatSignedInteger, type WalletTxn, type WalletTxnType } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../lib/dates';
import { describeTxn } from '../../lib/wallet/descriptions';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { WideWindowOnly } from '../common/WideWindowOnly';
import { getTxnAppearance, STATE_APPEARANCE } from './appearance';

interface WalletTxnRowProps {
  txn: WalletTxn;
  listedType: WalletTxnType | undefined;
}

export const WalletTxnRow = memo(function WalletTxnRow({ txn, listedType }: WalletTxnRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = describeTxn(txn, t);
  const isFailed = txn.state === 'failed';
  const amountColor = txn.amountTzs > 0 ? 'success' : 'textPrimary';

  return (
    <Touchable onPress={() => navigation.navigate('Receipt', { txnId: txn.id, listedType })}>
      <ListRow
        title={title}
        detail={`${detail} · ${formatClockTime(txn.createdAt)}`}
        leading={
          <WideWindowOnly>
            <IconCircle {...getTxnAppearance(txn)} />
          </WideWindowOnly>
        }
        trailing={
          <View style={styles.trailing}>
            <ThemedText
              variant="amount"
              color={isFailed ? 'textSecondary' : amountColor}
              style={isFailed && styles.failedAmount}
            >
              {formatSignedInteger(txn.amountTzs)}
            </ThemedText>
            {txn.state !== 'completed' && (
              <ThemedText variant="caption" color={STATE_APPEARANCE[txn.state].color}>
                {t(`wallet.states.${txn.state}`)}
              </ThemedText>
            )}
          </View>
        }
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
  failedAmount: { textDecorationLine: 'line-through' },
});
