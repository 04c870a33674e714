import { randomUUID } from 'node:crypto';
import { askQuestion } from '../../functions/src/threads/askQuestion';
import { createStudent } from './students';

export function buildQuestionRequest(expertId, overrides = {}) {
  return {
    requestId: randomUUID(),
    expertId,
    expectedPriceTzs: 5_000,
    body: 'What is a p-value?',
    ...overrides,
  };
}

/** Has a new student ask a question at 5,000. */
export async function createPaidQuestion(services, expertId, requestOverrides = {}) {
  const studentId = await createStudent(services);
  const { refId, ...payment } = await askQuestion(
    services,
    studentId,
    buildQuestionRequest(expertId, requestOverrides),
  );
  return { ...payment, threadId: refId, studentId };
}

/** Stores a text one second after the previous event, without running the trigger. */
export async function addThreadMessage({ firestore, clock }, threadId, senderId, body = 'A reply') {
  clock.advanceTime(1_000);
  const message = { senderId, type: 'text', body, sentAt: clock.getNow(), deliveredAt: null, readAt: null };
  const { path } = await firestore.collection(`threads/${threadId}/messages`).add(message);
  return { ...message, path };
}
