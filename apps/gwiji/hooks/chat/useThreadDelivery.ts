import { useEffect, useRef } from 'react';
import { receiveThreadMessages } from '../../lib/chat/messageCache';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useActiveThreads, useWaitingThreads } from '../inbox/useThreadLists';

/** Stores and acknowledges the new messages of the threads in the Inbox, before they are opened. */
export function useThreadDelivery(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const waitingThreads = useWaitingThreads();
  const activeThreads = useActiveThreads();
  /** The `lastMessageAt` up to which each thread has been handled. */
  const handledTimesRef = useRef(new Map<string, number>());

  useEffect(() => {
    if (!isOnline) return;
    const handledTimes = handledTimesRef.current;
    const threads = [waitingThreads, activeThreads].flatMap(({ items, isLive }) => (isLive && items) || []);
    for (const thread of threads) {
      if (handledTimes.get(thread.id) === thread.lastMessageAt.getTime()) continue;
      handledTimes.set(thread.id, thread.lastMessageAt.getTime());
      // After a failure, the next snapshot or reconnect tries again.
      receiveThreadMessages(session, thread).catch(() => handledTimes.delete(thread.id));
    }
  }, [session, isOnline, waitingThreads, activeThreads]);
}
