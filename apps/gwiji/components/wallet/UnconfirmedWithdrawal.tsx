import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useAttemptWatch, type WithdrawalSubmission } from '../../hooks/wallet/useWithdrawalAttempt';
import type { WithdrawalAttempt } from '../../lib/wallet/withdrawalAttempts';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { ThemedButton } from '../common/ThemedButton';
import { WithdrawalSummary } from './WithdrawalSummary';

interface UnconfirmedWithdrawalProps {
  attempt: WithdrawalAttempt;
  submission: WithdrawalSubmission;
}

export function UnconfirmedWithdrawal({ attempt, submission }: UnconfirmedWithdrawalProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { canDiscard } = useAttemptWatch(attempt, submission);
  const { sending, discarding } = submission;

  return (
    <ScrollContent
      footer={
        <>
          <OnlineActionButton
            label={t('common.tryAgain')}
            action={{ isRunning: sending.isRunning, error: discarding.error ?? sending.error }}
            isDisabled={discarding.isRunning}
            onPress={() => sending.runAction(attempt)}
          />
          {canDiscard && isOnline && (
            <ThemedButton
              variant="secondary"
              label={t('wallet.unconfirmed.discard')}
              isLoading={discarding.isRunning}
              onPress={() => discarding.runAction(attempt)}
            />
          )}
        </>
      }
    >
      <StateMessage
        icon="help-circle-outline"
        title={t('wallet.unconfirmed.title')}
        body={t('wallet.unconfirmed.body')}
      />
      <WithdrawalSummary order={attempt} />
    </ScrollContent>
  );
}
