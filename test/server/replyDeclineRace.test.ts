import { setTimeout } from 'node:timers/promises';
import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, expect, it, onTestFinished } from 'vitest';
import { declineQuestion } from '../../functions/src/threads/declineQuestion';
import { syncThreadSummary } from '../../functions/src/threads/syncThreadSummary';
import { createVerifiedExpert, getBalanceTzs } from '../support/experts';
import { createPaidQuestion } from '../support/questions';
import { createRulesEnvironment } from '../support/rules';
import { createTestServices, getDocument } from '../support/testServices';

describe('a reply racing a decline', () => {
  it.each([
    [0, 80],
    [0, 20],
    [0, 0],
    [5, 0],
    [10, 0],
    [15, 0],
    [25, 0],
    [40, 0],
    [80, 0],
  ])(
    'ends replied and paid, or refunded with no reply (reply after %i ms, decline after %i ms)',
    async (replyDelayMs, declineDelayMs) => {
      const services = createTestServices();
      services.clock.setNow(new Date());
      const expertId = await createVerifiedExpert(services);
      const { threadId } = await createPaidQuestion(services, expertId);
      const environment = await createRulesEnvironment(services.projectId);
      onTestFinished(() => environment.cleanup());
      const firestore = environment.authenticatedContext(expertId, { role: 'expert' }).firestore();
      await getDoc(doc(firestore, 'threads', threadId));
      const replyPath = `threads/${threadId}/messages/reply`;
      const reply = {
        senderId: expertId,
        type: 'text',
        body: 'Jibu',
        sentAt: serverTimestamp(),
        deliveredAt: null,
        readAt: null,
      };

      await Promise.allSettled([
        setTimeout(replyDelayMs).then(() => setDoc(doc(firestore, replyPath), reply)),
        setTimeout(declineDelayMs).then(() =>
          declineQuestion(services, expertId, { threadId, reason: 'Not my field' }),
        ),
      ]);
      await syncThreadSummary(services, threadId);

      expect({
        state: (await getDocument(services, `threads/${threadId}`)).state,
        hasReply: (await getDocument(services, replyPath)) !== null,
        balanceTzs: await getBalanceTzs(services, expertId),
      }).toBeOneOf([
        { state: 'active', hasReply: true, balanceTzs: 4_250 },
        { state: 'refunded', hasReply: false, balanceTzs: 0 },
      ]);
    },
  );
});
