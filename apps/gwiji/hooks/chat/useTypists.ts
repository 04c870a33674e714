import type { ChatPath, TypingStatus } from '@gwiji/domain';
import { useEffect, useState } from 'react';
import { getMessagesSource } from '../../lib/api/messages';
import { getTypingSource } from '../../lib/api/typing';
import { watchTypists } from '../../lib/chat/typists';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';
import { useLiveList } from '../common/useLiveList';

/** Returns the other participants who are typing now. A participant's message ends their status. */
export function useTypists(chatPath: ChatPath): TypingStatus[] {
  const { firebase, expertId } = useSession();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { items: messages } = useLiveList(getMessagesSource(firebase, chatPath));
  const [typists, setTypists] = useState<TypingStatus[]>([]);

  // A listener that stayed attached would report old statuses as new when it reconnects.
  useEffect(() => {
    if (isOnline && isAppActive)
      return watchTypists(getTypingSource(firebase, chatPath), expertId, setTypists);
  }, [firebase, chatPath, expertId, isOnline, isAppActive]);

  return typists.filter(
    ({ id, typedAt }) => !messages?.some(({ senderId, sentAt }) => senderId === id && sentAt >= typedAt),
  );
}
