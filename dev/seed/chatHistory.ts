import { getThreadPath, isThreadFinished, type MediaType } from '@gwiji/domain';
import { getThreadCollection } from '../../functions/src/threads/threads';
import { sendStudentMedia } from '../simulator/chatClient';
import type { SimulatorContext } from '../simulator/context';
import type { SampleStudentId } from './sampleStudents';

const FOLLOW_UPS: { studentId: SampleStudentId; type: MediaType; caption?: string }[] = [
  { studentId: 'sample-juma', type: 'voice' },
  { studentId: 'sample-baraka', type: 'clip', caption: 'This rhythm came up in a past paper.' },
  { studentId: 'sample-neema', type: 'photo', caption: 'Is this one Mobitz II?' },
];

const SAVED_REPLY_BODIES = [
  'Asante kwa swali lako. Nitakujibu kwa kina jioni hii.',
  'Please send a clear photo of the whole page.',
  'Is anything still unclear? If not, I will close this thread.',
];

/** Adds media to the open sample threads and gives the expert saved replies. */
export async function seedChatHistory(context: SimulatorContext, expertId: string): Promise<void> {
  const { firestore } = context.services;
  const { docs } = await getThreadCollection(firestore).where('expertId', '==', expertId).get();
  const openQuestions = docs
    .map((snapshot) => snapshot.data())
    .filter((thread) => thread.kind === 'question' && !isThreadFinished(thread));

  for (const { studentId, type, caption } of FOLLOW_UPS) {
    const thread = openQuestions.find((question) => question.studentId === studentId);
    if (thread)
      await sendStudentMedia(context, { chatPath: getThreadPath(thread.id), studentId }, type, caption);
  }
  for (const body of SAVED_REPLY_BODIES) await firestore.collection('savedReplies').add({ expertId, body });
}
