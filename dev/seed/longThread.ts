import { randomUUID } from 'node:crypto';
import { addMilliseconds, getThreadPath, MINUTE_MS } from '@gwiji/domain';
import { getMessageCollection } from '../../functions/src/chat/messages';
import { getExpertCollection } from '../../functions/src/profiles/experts';
import { getDataOrThrow } from '../../functions/src/runtime/collections';
import { getThreadCollection } from '../../functions/src/threads/threads';
import { createEmulatorAdminClients } from '../functions/adminClients';
import type { SimulatorContext } from '../simulator/context';

const BATCH_SIZE = 500;

/** Copies a thread and its expert to a new project, where no trigger fires, and adds `messageCount` texts. */
export async function copyAsLongThread(
  { services }: SimulatorContext,
  threadId: string,
  messageCount: number,
): Promise<{ projectId: string }> {
  const thread = getDataOrThrow(await getThreadCollection(services.firestore).doc(threadId).get());
  const expert = getDataOrThrow(await getExpertCollection(services.firestore).doc(thread.expertId).get());
  const projectId = `demo-${randomUUID()}`;
  const { firestore } = createEmulatorAdminClients(projectId);
  await getExpertCollection(firestore).doc(expert.id).set(expert);
  await getThreadCollection(firestore)
    .doc(threadId)
    .set({ ...thread, state: 'active' });

  const messageCollection = getMessageCollection(firestore, getThreadPath(threadId));
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    id: randomUUID(),
    senderId: index % 2 === 0 ? thread.studentId : expert.id,
    type: 'text' as const,
    body: `Message ${index + 1}`,
    sentAt: addMilliseconds(thread.lastMessageAt, (index + 1 - messageCount) * MINUTE_MS),
    deliveredAt: null,
    readAt: null,
  }));
  while (messages.length > 0) {
    const batch = firestore.batch();
    for (const message of messages.splice(0, BATCH_SIZE))
      batch.set(messageCollection.doc(message.id), message);
    await batch.commit();
  }
  await firestore.terminate();
  return { projectId };
}
