import { askQuestion } from '../../../functions/src/threads/askQuestion';
import { declineQuestion } from '../../../functions/src/threads/declineQuestion';
import { syncThreadSummary } from '../../../functions/src/threads/syncThreadSummary';
import { addThreadMessage, buildQuestionRequest } from '../../support/questions';
import { getDocument } from '../../support/testServices';

const RECENT_QUESTION_COUNT = 5;

export function setUp(model) {
  model.questions = [];
}

function chooseRecentQuestion({ questions, chooseItem }) {
  return chooseItem(questions.slice(-RECENT_QUESTION_COUNT));
}

async function chooseRecentThread(model) {
  const question = chooseRecentQuestion(model);
  return question && getDocument(model.services, `threads/${question.threadId}`);
}

export const operations = {
  askQuestion: {
    weight: 8,
    async run({ services, expertId, studentIds, questions, chooseInteger, chooseItem }) {
      const priceTzs = chooseInteger(1_000, 20_000);
      await services.firestore.doc(`experts/${expertId}`).update({ messageRateTzs: priceTzs });
      const studentId = chooseItem(studentIds);
      const request = buildQuestionRequest(expertId, { expectedPriceTzs: priceTzs });
      const { refId: threadId } = await askQuestion(services, studentId, request);
      questions.push({ studentId, request, threadId });
    },
  },

  repeatQuestionRequest: {
    weight: 1,
    async run(model) {
      const question = chooseRecentQuestion(model);
      if (question) await askQuestion(model.services, question.studentId, question.request);
    },
  },

  replyToQuestion: {
    weight: 3,
    async run(model) {
      const thread = await chooseRecentThread(model);
      if (thread?.state !== 'awaitingReply') return;
      await addThreadMessage(model.services, thread.id, model.expertId);
      await syncThreadSummary(model.services, thread.id);
    },
  },

  declineQuestion: {
    weight: 3,
    async run(model) {
      const thread = await chooseRecentThread(model);
      if (!thread) return;
      await declineQuestion(model.services, model.expertId, {
        threadId: thread.id,
        reason: 'Outside my field',
      });
    },
  },
};
