import {
  getActiveThreadsSource,
  getFinishedThreadsSource,
  getWaitingThreadsSource,
} from '../../lib/api/threads';
import { useSession } from '../app/useSession';
import { useLiveList } from '../common/useLiveList';

export function useWaitingThreads() {
  const { firebase, expertId } = useSession();
  return useLiveList(getWaitingThreadsSource(firebase, expertId));
}

export function useActiveThreads() {
  const { firebase, expertId } = useSession();
  return useLiveList(getActiveThreadsSource(firebase, expertId));
}

export function useFinishedThreads() {
  const { firebase, expertId } = useSession();
  return useLiveList(getFinishedThreadsSource(firebase, expertId));
}

/** Counts the loaded threads that need the expert: unanswered questions and conversations with unread messages. */
export function useInboxCounts() {
  const waitingThreads = useWaitingThreads();
  const activeThreads = useActiveThreads();
  return {
    waitingCount: waitingThreads.items?.length ?? 0,
    hasMoreWaiting: waitingThreads.hasMore,
    unreadConversationCount:
      activeThreads.items?.filter((thread) => thread.expertUnreadCount > 0).length ?? 0,
  };
}
