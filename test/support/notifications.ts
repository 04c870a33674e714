import { findThreadEvent } from '../../functions/src/notifications/chatEvents';
import { handleChange } from '../../functions/src/notifications/handleChange';
import { createPaidQuestion } from './questions';
import { getDocument } from './testServices';

/** Runs `write`, then the notification trigger of the document `path`. Without `write` the document counts as new. */
export async function runTrigger(services, findEvent, path, write = null) {
  const before = write ? await getDocument(services, path) : undefined;
  await write?.();
  const after = await getDocument(services, path);
  await handleChange(services, findEvent, { before, after, committedAt: services.clock.getNow() });
}

export async function createNotifiedQuestion(services, expertId) {
  const question = await createPaidQuestion(services, expertId);
  await runTrigger(services, findThreadEvent, `threads/${question.threadId}`);
  return question;
}
