import { getThreadPath, type Message } from '@gwiji/domain';
import type { Query } from 'firebase-admin/firestore';
import { getMessageCollection, getReadCursorCollection } from '../chat/messages';
import type { ServerServices } from '../services/serverServices';
import { getThreadCollection } from './threads';

const BATCH_SIZE = 200;

/** Sets `receiptField` on each message up to `position` that lacks it. A read message is also delivered. */
async function setReceipts(
  messages: Query<Message, Message>,
  receiptField: 'deliveredAt' | 'readAt',
  position: Date,
  now: Date,
): Promise<void> {
  const pendingQuery = messages
    .where(receiptField, '==', null)
    .where('sentAt', '<=', position)
    .limit(BATCH_SIZE);
  while (true) {
    const { docs } = await pendingQuery.get();
    if (docs.length === 0) return;

    const batch = messages.firestore.batch();
    for (const snapshot of docs) {
      batch.update(snapshot.ref, { deliveredAt: snapshot.data().deliveredAt ?? now, [receiptField]: now });
    }
    await batch.commit();
    if (docs.length < BATCH_SIZE) return;
  }
}

/** Copies the read cursor of `readerId` to the other participant's messages, which the reader cannot write. */
export async function syncReceipts(
  { firestore, clock }: ServerServices,
  threadId: string,
  readerId: string,
): Promise<void> {
  const chatPath = getThreadPath(threadId);
  const [threadSnapshot, cursorSnapshot] = await Promise.all([
    getThreadCollection(firestore).doc(threadId).get(),
    getReadCursorCollection(firestore, chatPath).doc(readerId).get(),
  ]);
  const thread = threadSnapshot.data();
  const cursor = cursorSnapshot.data();
  if (!thread || !cursor) return;

  const senderId = readerId === thread.expertId ? thread.studentId : thread.expertId;
  const messages = getMessageCollection(firestore, chatPath).where('senderId', '==', senderId);
  if (cursor.readUpTo) await setReceipts(messages, 'readAt', cursor.readUpTo, clock.getNow());
  if (cursor.deliveredUpTo) await setReceipts(messages, 'deliveredAt', cursor.deliveredUpTo, clock.getNow());
}
