import { FINISHED_THREAD_STATES, getThreadPath, type Thread } from '@gwiji/domain';
import { doc, query, where } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { queryByExpert } from './experts';
import { createDocumentSource, createPagedSource } from './sources';

/** Both Inbox lists are read at every launch, so their pages are smaller than the default. */
const INBOX_PAGE_SIZE = 10;

/** Unanswered questions, most urgent first. */
export function getWaitingThreadsSource(firebase: FirebaseConnection, expertId: string) {
  return createPagedSource<Thread>({
    key: 'threads:waiting',
    baseQuery: query(queryByExpert(firebase, 'threads', expertId), where('state', '==', 'awaitingReply')),
    orderField: 'replyDeadlineAt',
    direction: 'asc',
    pageSize: INBOX_PAGE_SIZE,
  });
}

export function getActiveThreadsSource(firebase: FirebaseConnection, expertId: string) {
  return createPagedSource<Thread>({
    key: 'threads:active',
    baseQuery: query(queryByExpert(firebase, 'threads', expertId), where('state', '==', 'active')),
    orderField: 'lastMessageAt',
    direction: 'desc',
    pageSize: INBOX_PAGE_SIZE,
  });
}

export function getFinishedThreadsSource(firebase: FirebaseConnection, expertId: string) {
  return createPagedSource<Thread>({
    key: 'threads:finished',
    baseQuery: query(
      queryByExpert(firebase, 'threads', expertId),
      where('state', 'in', FINISHED_THREAD_STATES),
    ),
    orderField: 'lastMessageAt',
    direction: 'desc',
  });
}

export function getThreadSource({ firestore }: FirebaseConnection, threadId: string) {
  return createDocumentSource<Thread>(doc(firestore, getThreadPath(threadId)));
}
