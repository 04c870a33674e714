import { getThreadPath } from '@gwiji/domain';
import { addDoc, collection, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import { getDataOrThrow } from '../../../functions/src/runtime/collections';
import { getThreadCollection } from '../../../functions/src/threads/threads';
import type { SimulatorContext } from '../context';
import { defineAction } from '../defineAction';
import type { SimulatedClient } from '../simulatedClient';
import { threadIdField } from './fields';

const SECTION = 'Student: chat';

async function getThreadStudent(context: SimulatorContext, threadId: string): Promise<SimulatedClient> {
  const { studentId } = getDataOrThrow(
    await getThreadCollection(context.services.firestore).doc(threadId).get(),
  );
  return context.getClient(studentId, 'student');
}

export const chatActions = {
  sendStudentText: defineAction({
    form: { section: SECTION, title: 'Send a text' },
    input: z.object({ threadId: threadIdField, body: z.string().default('Asante! One more thing…') }),
    async run(context, { threadId, body }) {
      const { uid, firestore } = await getThreadStudent(context, threadId);
      const message = {
        senderId: uid,
        type: 'text',
        body,
        sentAt: serverTimestamp(),
        deliveredAt: null,
        readAt: null,
      };
      const { id } = await addDoc(collection(firestore, getThreadPath(threadId), 'messages'), message);
      return { messageId: id };
    },
  }),

  advanceStudentCursor: defineAction({
    form: { section: SECTION, title: 'Receive or read the messages' },
    input: z.object({
      threadId: threadIdField,
      cursorField: z.enum(['readUpTo', 'deliveredUpTo']).default('readUpTo'),
    }),
    async run(context, { threadId, cursorField }) {
      const { uid, firestore } = await getThreadStudent(context, threadId);
      await setDoc(
        doc(firestore, getThreadPath(threadId), 'readCursors', uid),
        { [cursorField]: serverTimestamp() },
        { merge: true },
      );
    },
  }),
};
