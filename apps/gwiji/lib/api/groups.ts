import { getGroupPath, MAX_GROUP_COUNT, type ChatPath, type Group, type Message } from '@gwiji/domain';
import { collection, doc, documentId, getCountFromServer, query, where } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { queryByExpert } from './experts';
import { throwDomainError } from './firebaseErrors';
import { createDocumentSource, createPagedSource } from './sources';

/** The first page is read at every launch, for the tab badge. */
const UNREAD_PAGE_SIZE = 5;

/** Most recently active first. The open groups fit in the first page. */
export function getGroupsSource(firebase: FirebaseConnection, expertId: string, status: 'open' | 'archived') {
  return createPagedSource<Group>({
    key: `groups:${status}`,
    baseQuery: query(
      queryByExpert(firebase, 'groups', expertId),
      where('isArchived', '==', status === 'archived'),
    ),
    orderField: 'lastMessageAt',
    direction: 'desc',
    pageSize: MAX_GROUP_COUNT,
  });
}

/** The groups that have unread messages and are not muted. */
export function getUnreadGroupsSource(firebase: FirebaseConnection, expertId: string) {
  return createPagedSource<Group>({
    key: 'groups:unread',
    baseQuery: query(
      queryByExpert(firebase, 'groups', expertId),
      where('isMuted', '==', false),
      where('expertUnreadCount', '>', 0),
    ),
    orderField: 'expertUnreadCount',
    direction: 'desc',
    pageSize: UNREAD_PAGE_SIZE,
  });
}

export function getGroupSource({ firestore }: FirebaseConnection, groupId: string) {
  return createDocumentSource<Group>(doc(firestore, getGroupPath(groupId)));
}

/** Counts the members who have read `message`. A count costs one read per 1,000 cursors. */
export async function countMessageReaders(
  { firestore }: FirebaseConnection,
  chatPath: ChatPath,
  { senderId, sentAt }: Pick<Message, 'senderId' | 'sentAt'>,
): Promise<number> {
  const readerQuery = query(
    collection(firestore, chatPath, 'readCursors'),
    where('readUpTo', '>=', sentAt),
    where(documentId(), '!=', senderId),
  );
  return (await getCountFromServer(readerQuery).catch(throwDomainError)).data().count;
}
