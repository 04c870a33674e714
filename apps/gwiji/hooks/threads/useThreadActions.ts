import { declineQuestionRequestSchema, getThreadPath, parseOrThrow } from '@gwiji/domain';
import { callFunction } from '../../lib/api/callables';
import { playHapticFeedback } from '../../lib/haptics';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useHasDraft } from '../chat/useChatDraft';
import { useOutboxEntries } from '../chat/useOutboxEntries';
import { useAsyncAction } from '../common/useAsyncAction';

type FinishBlocker = 'queuedMessage' | 'failedMessage' | 'draft' | 'offline';

/** Returns why the thread cannot be declined or closed now, or null if it can. */
export function useFinishBlocker(threadId: string): FinishBlocker | null {
  const isOnline = useIsOnline();
  const entries = useOutboxEntries(getThreadPath(threadId));
  const hasDraft = useHasDraft(getThreadPath(threadId));
  if (entries.some((entry) => entry.errorCode)) return 'failedMessage';
  if (entries.length > 0) return 'queuedMessage';
  if (hasDraft) return 'draft';
  return isOnline ? null : 'offline';
}

export function useDeclineQuestion(threadId: string) {
  const { firebase } = useSession();
  return useAsyncAction(async (reason: string) => {
    await callFunction(
      firebase,
      'declineQuestion',
      parseOrThrow(declineQuestionRequestSchema, { threadId, reason }),
    );
    playHapticFeedback('success');
  });
}

export function useCloseThread(threadId: string) {
  const { firebase } = useSession();
  return useAsyncAction(async () => {
    await callFunction(firebase, 'closeThread', { threadId });
    playHapticFeedback('success');
  });
}
