import { decodeDocument, DomainError, type ChatPath, type Message, type ReadCursor } from '@gwiji/domain';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type DocumentReference,
} from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import type { OutboxEntry } from '../outbox/outboxEntries';
import { waitForServerSnapshot } from './connection';
import { convertFirebaseError } from './firebaseErrors';
import { createPagedSource } from './sources';

const MESSAGE_PAGE_SIZE = 30;

/** Messages of a chat, newest first. */
export function getMessagesSource({ firestore }: FirebaseConnection, chatPath: ChatPath) {
  return createPagedSource<Message>({
    key: `${chatPath}/messages`,
    baseQuery: collection(firestore, chatPath, 'messages'),
    orderField: 'sentAt',
    direction: 'desc',
    pageSize: MESSAGE_PAGE_SIZE,
  });
}

/** Reads the newest page of the messages that were sent after `position`. */
export async function fetchMessagesAfter(
  { firestore }: FirebaseConnection,
  chatPath: ChatPath,
  position: Date,
): Promise<Message[]> {
  const { docs } = await waitForServerSnapshot(
    query(
      collection(firestore, chatPath, 'messages'),
      where('sentAt', '>', position),
      orderBy('sentAt', 'desc'),
      limit(MESSAGE_PAGE_SIZE),
    ),
  );
  return docs
    .filter(({ metadata }) => !metadata.hasPendingWrites)
    .map((snapshot) => decodeDocument<Message>(snapshot.id, snapshot.data()));
}

function isForbidden(error: unknown): boolean {
  return convertFirebaseError(error).errorCode === 'forbidden';
}

async function isStoredOnServer(reference: DocumentReference): Promise<boolean> {
  try {
    // Unlike `getDocFromServer`, a count ignores pending local writes and does not use the listen stream.
    const snapshot = await getCountFromServer(
      query(reference.parent, where(documentId(), '==', reference.id)),
    );
    return snapshot.data().count > 0;
  } catch (error) {
    if (isForbidden(error)) return false;
    throw error;
  }
}

/** Creates the message document. Rejects with `messageRefused` when a retry cannot succeed. */
export async function storeMessage(
  { firestore }: FirebaseConnection,
  senderId: string,
  { id, chatPath, content }: OutboxEntry,
): Promise<void> {
  const reference = doc(firestore, chatPath, 'messages', id);
  try {
    await setDoc(reference, {
      ...content,
      senderId,
      sentAt: serverTimestamp(),
      deliveredAt: null,
      readAt: null,
    });
  } catch (error) {
    if (!isForbidden(error)) throw error;
    // After a lost acknowledgement the retry is an update, which the rules also deny.
    if (!(await isStoredOnServer(reference)))
      throw new DomainError('messageRefused', `The rules denied ${reference.path}.`);
  }
}

export function saveReadCursor(
  { firestore }: FirebaseConnection,
  chatPath: ChatPath,
  readerId: string,
  positions: Omit<ReadCursor, 'id'>,
): Promise<void> {
  return setDoc(doc(firestore, chatPath, 'readCursors', readerId), positions, { merge: true });
}
