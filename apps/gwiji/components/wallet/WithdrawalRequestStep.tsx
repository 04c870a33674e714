import { getAvailableTzs } from '@gwiji/domain';
import { usePreventRemove } from '@react-navigation/native';
import { usePlatformConfig } from '../../hooks/app/usePlatformConfig';
import { usePayoutMethods } from '../../hooks/wallet/usePayoutMethods';
import { useWallet } from '../../hooks/wallet/useWallet';
import { useWithdrawalSubmission } from '../../hooks/wallet/useWithdrawalAttempt';
import { LoadPlaceholder } from '../common/LoadPlaceholder';
import { ScrollContent } from '../common/ScrollContent';
import { UnconfirmedWithdrawal } from './UnconfirmedWithdrawal';
import { WithdrawalForm } from './WithdrawalForm';

interface WithdrawalRequestStepProps {
  selectedMethodId: string | undefined;
  onSelectMethod(payoutMethodId: string): void;
  onAccepted(withdrawalId: string): void;
}

/** The form, or an earlier attempt that must be resolved before a new withdrawal. */
export function WithdrawalRequestStep({ onAccepted, ...selectionProps }: WithdrawalRequestStepProps) {
  const submission = useWithdrawalSubmission(onAccepted);
  const { wallet, loadState: walletState } = useWallet();
  const methods = usePayoutMethods();
  const config = usePlatformConfig();
  const { attempt, sending } = submission;
  // Leaving during the request would hide its result.
  usePreventRemove(sending.isRunning, () => {});

  if (attempt) return <UnconfirmedWithdrawal attempt={attempt} submission={submission} />;
  if (attempt === undefined || !wallet || !methods.items || !config) {
    const failedState = [submission.loadState, walletState].find(({ errorCode }) => errorCode);
    return (
      <ScrollContent>
        <LoadPlaceholder layout="summary" loadState={failedState ?? methods} />
      </ScrollContent>
    );
  }
  return (
    <WithdrawalForm
      {...selectionProps}
      availableTzs={getAvailableTzs(wallet)}
      feeBands={config.withdrawalFeeBands}
      methods={methods.items}
      sending={sending}
    />
  );
}
