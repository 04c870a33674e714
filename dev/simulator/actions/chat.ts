import { getThreadPath } from '@gwiji/domain';
import { z } from 'zod';
import { getMessageCollection } from '../../../functions/src/chat/messages';
import { getDataOrThrow } from '../../../functions/src/runtime/collections';
import { getThreadCollection } from '../../../functions/src/threads/threads';
import { seedChatHistory } from '../../seed/chatHistory';
import { copyAsLongThread } from '../../seed/longThread';
import {
  advanceStudentCursor,
  reportStudentTyping,
  sendStudentMedia,
  sendStudentMessage,
  type ChatStudent,
} from '../chatClient';
import type { SimulatorContext } from '../context';
import { defineAction } from '../defineAction';
import { threadIdField } from './fields';

const SECTION = 'Student: chat';
const LISTED_MESSAGE_COUNT = 20;

async function getThreadStudent({ services }: SimulatorContext, threadId: string): Promise<ChatStudent> {
  const { studentId } = getDataOrThrow(await getThreadCollection(services.firestore).doc(threadId).get());
  return { chatPath: getThreadPath(threadId), studentId };
}

export const chatActions = {
  sendStudentText: defineAction({
    form: { section: SECTION, title: 'Send a text' },
    input: z.object({ threadId: threadIdField, body: z.string().default('Asante! One more thing…') }),
    run: async (context, { threadId, body }) =>
      sendStudentMessage(context, await getThreadStudent(context, threadId), { type: 'text', body }),
  }),

  sendStudentMedia: defineAction({
    form: { section: SECTION, title: 'Send a photo, voice note or clip' },
    input: z.object({
      threadId: threadIdField,
      type: z.enum(['photo', 'voice', 'clip']).default('photo'),
      caption: z.string().default(''),
    }),
    run: async (context, { threadId, type, caption }) =>
      sendStudentMedia(context, await getThreadStudent(context, threadId), type, caption),
  }),

  reportStudentTyping: defineAction({
    form: { section: SECTION, title: 'Start typing' },
    input: z.object({ threadId: threadIdField }),
    run: async (context, { threadId }) =>
      reportStudentTyping(context, await getThreadStudent(context, threadId)),
  }),

  advanceStudentCursor: defineAction({
    form: { section: SECTION, title: 'Receive or read the messages' },
    input: z.object({
      threadId: threadIdField,
      cursorField: z.enum(['readUpTo', 'deliveredUpTo']).default('readUpTo'),
    }),
    run: async (context, { threadId, cursorField }) =>
      advanceStudentCursor(context, await getThreadStudent(context, threadId), cursorField),
  }),

  /** Lists the newest messages, oldest first, each with the download URL that the student gets. */
  listThreadMessages: defineAction({
    form: { section: SECTION, title: 'Show the messages' },
    input: z.object({ threadId: threadIdField }),
    async run(context, { threadId }) {
      const { chatPath, studentId } = await getThreadStudent(context, threadId);
      const student = await context.getClient(studentId, 'student');
      const { docs } = await getMessageCollection(context.services.firestore, chatPath)
        .orderBy('sentAt')
        .limitToLast(LISTED_MESSAGE_COUNT)
        .get();
      return Promise.all(
        docs.map(async (snapshot) => {
          const message = snapshot.data();
          if (!message.mediaUrl) return message;
          const { urls } = await student.callFunction('getDownloadUrls', { objectPaths: [message.mediaUrl] });
          return { ...message, downloadUrl: urls[0] };
        }),
      );
    },
  }),

  seedChatHistory: defineAction({
    input: z.object({ expertId: z.string() }),
    run: (context, { expertId }) => seedChatHistory(context, expertId),
  }),

  copyAsLongThread: defineAction({
    input: z.object({ threadId: z.string(), messageCount: z.int() }),
    run: (context, { threadId, messageCount }) => copyAsLongThread(context, threadId, messageCount),
  }),
};
