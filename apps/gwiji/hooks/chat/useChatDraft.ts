import type { ChatPath } from '@gwiji/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { EMPTY_DRAFT, hasDraftContent, type ChatDraft } from '../../lib/chat/chatDrafts';
import { keepDraftAsRefused } from '../../lib/chat/draftActions';
import { logFailure } from '../../lib/errors';
import { useSession } from '../app/useSession';

export function useChatDraft(chatPath: ChatPath): ChatDraft {
  return useStore(useSession().chatDrafts.store, (drafts) => drafts[chatPath] ?? EMPTY_DRAFT);
}

/** Unlike `useChatDraft`, this does not render the caller at each keystroke. */
export function useHasDraft(chatPath: ChatPath): boolean {
  return useStore(useSession().chatDrafts.store, (drafts) =>
    hasDraftContent(drafts[chatPath] ?? EMPTY_DRAFT),
  );
}

/** Moves the draft of a chat that has ended into its message list. */
export function useEndedChatDraft(chatPath: ChatPath, hasEnded: boolean): void {
  const session = useSession();
  const hasDraft = useHasDraft(chatPath);
  useEffect(() => {
    if (hasEnded && hasDraft)
      keepDraftAsRefused(session, chatPath).catch(logFailure(`Moving the draft of ${chatPath}`));
  }, [session, chatPath, hasEnded, hasDraft]);
}
