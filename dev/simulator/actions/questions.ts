import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '@gwiji/domain';
import { z } from 'zod';
import { getThreadCollection } from '../../../functions/src/threads/threads';
import { seedQuestionHistory } from '../../seed/questionHistory';
import { defineAction } from '../defineAction';
import { expertIdField, studentIdField, threadIdField } from './fields';
import { getPublicProfileOrThrow } from './students';

const SECTION = 'Student: questions';

export const questionActions = {
  askQuestion: defineAction({
    form: { section: SECTION, title: 'Pay for a question' },
    input: z.object({
      expertId: expertIdField,
      studentId: studentIdField,
      body: z.string().default('How do I choose a sample size for my survey?'),
    }),
    async run(context, { expertId, studentId, body }) {
      const profile = await getPublicProfileOrThrow(context, { expertId, studentId });
      const student = await context.getClient(studentId, 'student');
      const request = { requestId: randomUUID(), expertId, expectedPriceTzs: profile.messageRateTzs, body };
      const { refId, ...payment } = await student.callFunction('askQuestion', request);
      return { ...payment, threadId: refId };
    },
  }),

  moveReplyDeadline: defineAction({
    form: { section: SECTION, title: 'Skip to the reply deadline' },
    input: z.object({ threadId: threadIdField, remainingHours: z.number().min(0).default(0) }),
    async run({ services }, { threadId, remainingHours }) {
      const replyDeadlineAt = addMilliseconds(new Date(), remainingHours * HOUR_MS);
      await getThreadCollection(services.firestore).doc(threadId).update({ replyDeadlineAt });
    },
  }),

  seedQuestionHistory: defineAction({
    input: z.object({ expertId: z.string() }),
    run: (context, { expertId }) =>
      context.deadlineMutex.runExclusive(() => seedQuestionHistory(context, expertId)),
  }),
};
