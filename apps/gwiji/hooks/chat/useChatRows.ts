import type { ChatPath, Message } from '@gwiji/domain';
import { useEffect, useMemo } from 'react';
import { getMessagesSource, saveReadCursor } from '../../lib/api/messages';
import { buildChatRows } from '../../lib/chat/chatRows';
import { logFailure } from '../../lib/errors';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';
import { useLiveList } from '../common/useLiveList';
import { useIsScreenVisible } from '../common/useModalLayers';
import { useOutboxEntries } from './useOutboxEntries';

/**
 * Advances the read cursor to the newest incoming message while the chat is on screen. A group message
 * never gets `readAt`, so each visit repeats the write, which changes nothing and fires no trigger.
 */
function useReadCursor(chatPath: ChatPath, messages: Message[] | null): void {
  const { firebase, expertId } = useSession();
  const isScreenVisible = useIsScreenVisible();
  const isAppActive = useIsAppActive();
  const newestIncoming = messages?.find(({ senderId }) => senderId !== expertId);
  const unreadPositionMs = newestIncoming && !newestIncoming.readAt ? newestIncoming.sentAt.getTime() : null;

  useEffect(() => {
    if (unreadPositionMs === null || !isScreenVisible || !isAppActive) return;
    saveReadCursor(firebase, chatPath, expertId, { readUpTo: new Date(unreadPositionMs) }).catch(
      logFailure('Saving the read cursor'),
    );
  }, [chatPath, expertId, firebase, isAppActive, isScreenVisible, unreadPositionMs]);
}

export function useChatRows(chatPath: ChatPath) {
  const { firebase, expertId } = useSession();
  const messages = useLiveList(getMessagesSource(firebase, chatPath));
  const entries = useOutboxEntries(chatPath);
  useReadCursor(chatPath, messages.items);
  const rows = useMemo(
    () => buildChatRows(messages.items ?? [], entries, expertId),
    [messages.items, entries, expertId],
  );
  return { messages, rows };
}
