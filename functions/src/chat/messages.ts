import { MAX_UNREAD_COUNT, type ChatPath, type Message, type ReadCursor } from '@gwiji/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';

export function getMessageCollection(firestore: Firestore, chatPath: ChatPath) {
  return getCollection<Message>(firestore, `${chatPath}/messages`);
}

export function getReadCursorCollection(firestore: Firestore, chatPath: ChatPath) {
  return getCollection<ReadCursor>(firestore, `${chatPath}/readCursors`);
}

export async function getNewestMessage(
  { firestore, transaction }: TransactionContext,
  chatPath: ChatPath,
): Promise<Message | undefined> {
  const { docs } = await transaction.get(
    getMessageCollection(firestore, chatPath).orderBy('sentAt', 'desc').limit(1),
  );
  return docs[0]?.data();
}

export async function hasMessageFrom(
  { firestore, transaction }: TransactionContext,
  chatPath: ChatPath,
  senderId: string,
): Promise<boolean> {
  const { empty } = await transaction.get(
    getMessageCollection(firestore, chatPath).where('senderId', '==', senderId).limit(1),
  );
  return !empty;
}

/** Counts the messages of `senderId` after the read cursor of `readerId`, up to `MAX_UNREAD_COUNT`. */
export async function countUnreadMessages(
  { firestore, transaction }: TransactionContext,
  chatPath: ChatPath,
  { readerId, senderId }: { readerId: string; senderId: string },
): Promise<number> {
  const cursor = (await transaction.get(getReadCursorCollection(firestore, chatPath).doc(readerId))).data();
  const unreadQuery = getMessageCollection(firestore, chatPath)
    .where('senderId', '==', senderId)
    .where('sentAt', '>', cursor?.readUpTo ?? new Date(0))
    .limit(MAX_UNREAD_COUNT);
  return (await transaction.get(unreadQuery.count())).data().count;
}
