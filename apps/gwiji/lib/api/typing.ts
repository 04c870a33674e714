import type { ChatPath, TypingStatus } from '@gwiji/domain';
import { collection, doc, orderBy, query, serverTimestamp, setDoc } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { createBoundedSource } from './sources';

const MAX_STATUS_COUNT = 3;

/** The newest typing statuses, so the reads do not grow with the number of participants. */
export function getTypingSource({ firestore }: FirebaseConnection, chatPath: ChatPath) {
  return createBoundedSource<TypingStatus>(
    `${chatPath}/typing`,
    query(collection(firestore, chatPath, 'typing'), orderBy('typedAt', 'desc')),
    MAX_STATUS_COUNT,
  );
}

export function saveTypingStatus(
  { firestore }: FirebaseConnection,
  chatPath: ChatPath,
  userId: string,
): Promise<void> {
  return setDoc(doc(firestore, chatPath, 'typing', userId), { typedAt: serverTimestamp() });
}
