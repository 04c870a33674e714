import { SECOND_MS, type ErrorCode } from '@gwiji/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { fetchWithdrawalId, getRequestedWithdrawalSource } from '../../lib/api/wallet';
import { toDomainError } from '../../lib/errors';
import {
  deleteWithdrawalAttempt,
  loadWithdrawalAttempt,
  mayBeInFlight,
  sendWithdrawal,
  type WithdrawalAttempt,
  type WithdrawalOrder,
} from '../../lib/wallet/withdrawalAttempts';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useCurrentTime } from '../common/useCurrentTime';
import { useLiveList } from '../common/useLiveList';

/** `attempt` is the withdrawal whose result is unknown: null if there is none, undefined while it loads. */
export function useUnconfirmedAttempt() {
  const session = useSession();
  const [attempt, setAttempt] = useState<WithdrawalAttempt | null>();
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const reloadAttempt = useCallback(
    () =>
      loadWithdrawalAttempt(session).then(setAttempt, (error: unknown) =>
        setErrorCode(toDomainError(error).errorCode),
      ),
    [session],
  );
  useFocusEffect(useCallback(() => void reloadAttempt(), [reloadAttempt]));
  return { attempt, reloadAttempt, loadState: { errorCode, retryNow: reloadAttempt } };
}

/** Calls `onAccepted` when the server is known to have the withdrawal. */
export function useWithdrawalSubmission(onAccepted: (withdrawalId: string) => void) {
  const session = useSession();
  const { attempt, reloadAttempt, loadState } = useUnconfirmedAttempt();

  const sending = useAsyncAction(async (order: WithdrawalOrder) => {
    try {
      onAccepted(await sendWithdrawal(session, order));
    } catch (error) {
      await reloadAttempt();
      throw error;
    }
  });

  async function confirmAttempt(withdrawalId: string): Promise<void> {
    await deleteWithdrawalAttempt(session);
    onAccepted(withdrawalId);
  }

  // A listener can be stale, so only a fresh server read proves that the withdrawal does not exist.
  const discarding = useAsyncAction(async ({ requestId }: WithdrawalAttempt) => {
    const withdrawalId = await fetchWithdrawalId(session.firebase, session.expertId, requestId);
    if (withdrawalId) return confirmAttempt(withdrawalId);
    sending.clearError();
    await deleteWithdrawalAttempt(session);
    await reloadAttempt();
  });

  return { attempt, loadState, sending, discarding, confirmAttempt };
}

export type WithdrawalSubmission = ReturnType<typeof useWithdrawalSubmission>;

/** Confirms `attempt` as soon as its row appears. Returns whether it is old enough to be discarded. */
export function useAttemptWatch(
  attempt: WithdrawalAttempt,
  { sending, confirmAttempt }: WithdrawalSubmission,
) {
  const { firebase, expertId } = useSession();
  const { items } = useLiveList(getRequestedWithdrawalSource(firebase, expertId, attempt.requestId));
  const now = useCurrentTime(5 * SECOND_MS);
  const withdrawalId = items?.[0]?.refId;

  const handleFound = useEffectEvent(confirmAttempt);
  useEffect(() => {
    if (withdrawalId && !sending.isRunning) void handleFound(withdrawalId);
  }, [withdrawalId, sending.isRunning]);

  return { canDiscard: !sending.isRunning && !mayBeInFlight(attempt, now) };
}
