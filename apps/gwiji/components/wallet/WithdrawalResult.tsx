import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useWalletTxn } from '../../hooks/wallet/useWalletTxns';
import { playHapticFeedback } from '../../lib/haptics';
import { describeWithdrawalState } from '../../lib/wallet/descriptions';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { ThemedButton } from '../common/ThemedButton';
import { STATE_APPEARANCE } from './appearance';
import { WithdrawalDetails } from './WithdrawalReceipt';
import { WithdrawalAmounts } from './WithdrawalSummary';

/** Follows a withdrawal from pending to its final state. */
export function WithdrawalResult({ withdrawalId, onRestart }: { withdrawalId: string; onRestart(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { txn } = useWalletTxn(withdrawalId);
  const withdrawal = txn?.type === 'withdrawal' ? txn : null;
  // The server has accepted the withdrawal, so it counts as pending until its row arrives.
  const state = withdrawal?.state ?? 'pending';
  const title = t(`wallet.result.${state}`);
  const body = withdrawal ? describeWithdrawalState(withdrawal, t) : t('wallet.result.pendingBody');
  useAnnouncement(`${title}. ${body}`);

  useEffect(() => {
    if (state !== 'pending') playHapticFeedback(state === 'completed' ? 'success' : 'failure');
  }, [state]);

  return (
    <ScrollContent
      footer={
        <>
          {state === 'failed' && <ThemedButton label={t('common.tryAgain')} onPress={onRestart} />}
          <ThemedButton
            variant={state === 'failed' ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View aria-live="polite">
        <StateMessage {...STATE_APPEARANCE[state]} title={title} body={body} />
      </View>
      {withdrawal && state !== 'failed' && <WithdrawalAmounts amounts={withdrawal.breakdown} state={state} />}
      {withdrawal && <WithdrawalDetails txn={withdrawal} />}
    </ScrollContent>
  );
}
