import { randomUUID } from 'node:crypto';
import { addMilliseconds, getThreadPath, MINUTE_MS } from '@gwiji/domain';
import { getMessageCollection } from '../../functions/src/chat/messages';
import { getDataOrThrow } from '../../functions/src/runtime/collections';
import { getThreadCollection } from '../../functions/src/threads/threads';
import type { SimulatorContext } from '../simulator/context';
import { writeDocuments } from './batchWrites';
import { createIsolatedProject } from './isolatedProject';

/** Copies a thread to an isolated project and adds `messageCount` texts. */
export async function copyAsLongThread(
  { services }: SimulatorContext,
  threadId: string,
  messageCount: number,
): Promise<{ projectId: string }> {
  const thread = getDataOrThrow(await getThreadCollection(services.firestore).doc(threadId).get());
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    id: randomUUID(),
    senderId: index % 2 === 0 ? thread.studentId : thread.expertId,
    type: 'text' as const,
    body: `Message ${index + 1}`,
    sentAt: addMilliseconds(thread.lastMessageAt, (index + 1 - messageCount) * MINUTE_MS),
    deliveredAt: null,
    readAt: null,
  }));

  const projectId = await createIsolatedProject(services, thread.expertId, async (firestore) => {
    await writeDocuments(getThreadCollection(firestore), [{ ...thread, state: 'active' }]);
    await writeDocuments(getMessageCollection(firestore, getThreadPath(threadId)), messages);
  });
  return { projectId };
}
