import type { Thread } from '@gwiji/domain';
import {
  getActiveThreadsSource,
  getFinishedThreadsSource,
  getThreadSource,
  getWaitingThreadsSource,
} from '../../lib/api/threads';
import { useSession } from '../app/useSession';
import { useLiveDocument, type DocumentResult } from '../common/useLiveList';

/** Until the server answers, the copy in a loaded list opens the thread, also offline. */
export function useThread(threadId: string): DocumentResult<Thread> {
  const { firebase, expertId, queryCache } = useSession();
  const result = useLiveDocument(getThreadSource(firebase, threadId));
  if (result.isLive) return result;

  const listedThread = [getWaitingThreadsSource, getActiveThreadsSource, getFinishedThreadsSource]
    .flatMap((getSource) => queryCache.getList(getSource(firebase, expertId)).getState().items ?? [])
    .find(({ id }) => id === threadId);
  return { ...result, document: listedThread ?? result.document };
}
