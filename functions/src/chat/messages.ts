import type { ChatPath, Message, ReadCursor } from '@gwiji/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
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

/** Reads the cursor of `readerId` and returns the query of the messages after it, from any sender. */
export async function getUnreadQuery(
  { firestore, transaction }: TransactionContext,
  chatPath: ChatPath,
  readerId: string,
): Promise<Query<Message>> {
  const cursor = (await transaction.get(getReadCursorCollection(firestore, chatPath).doc(readerId))).data();
  return getMessageCollection(firestore, chatPath).where('sentAt', '>', cursor?.readUpTo ?? new Date(0));
}
