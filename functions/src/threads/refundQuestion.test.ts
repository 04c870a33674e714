import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { processDeadlinesAfter } from '../../../test/support/deadlines';
import { createVerifiedExpert, getBalanceTzs } from '../../../test/support/experts';
import { settleAtGateway } from '../../../test/support/paymentEvents';
import { addThreadMessage, createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, getDocument, listDocuments } from '../../../test/support/testServices';
import { declineQuestion } from './declineQuestion';

let services;
let expertId;
let threadId;

beforeEach(async () => {
  services = createTestServices();
  expertId = await createVerifiedExpert(services);
  ({ threadId } = await createPaidQuestion(services, expertId));
});

const getThread = () => getDocument(services, `threads/${threadId}`);
const declineAsCaller = (callerId) =>
  declineQuestion(services, callerId, { threadId, reason: 'Not my field' });
const getGatewayRefunds = () => services.paymentsGateway.getRecords(expertId, 'refund');

describe('declineQuestion', () => {
  it('sets refunded and stores the reason', async () => {
    await declineAsCaller(expertId);

    expect(await getThread()).toMatchObject({ state: 'refunded', declineReason: 'Not my field' });
  });

  it('writes a completed refund row of −4,250', async () => {
    await declineAsCaller(expertId);

    expect((await listDocuments(services, 'walletTxns')).at(-1)).toMatchObject({
      type: 'refund',
      state: 'completed',
      amountTzs: -4_250,
    });
  });

  it('returns 5,000 to the student once when repeated', async () => {
    await declineAsCaller(expertId);
    await declineAsCaller(expertId);

    expect(getGatewayRefunds()).toMatchObject([{ amountTzs: 5_000, state: 'completed' }]);
  });

  it('uses the fee rate of the payment', async () => {
    await services.firestore.doc('config/platform').set({ feeBasisPoints: 3_000 });

    await declineAsCaller(expertId);

    expect(await getBalanceTzs(services, expertId)).toBe(0);
  });

  it('reduces the totals of the day of the payment', async () => {
    services.clock.advanceTime(DAY_MS);

    await declineAsCaller(expertId);

    expect((await getDocument(services, `earningsTotals/${expertId}_2027-01`)).days).toEqual({
      '2027-01-04': { question: { grossTzs: 0, feeTzs: 0, netTzs: 0 } },
    });
  });

  it('stays declined while the refund is pending', async () => {
    services.paymentsGateway.queueOutcome(expertId, 'pending');

    await declineAsCaller(expertId);

    expect((await getThread()).state).toBe('declined');
  });

  it('retries a failed refund as a new transfer', async () => {
    services.paymentsGateway.queueOutcome(expertId, 'failed');
    await declineAsCaller(expertId);

    await processDeadlinesAfter(services, MINUTE_MS);

    expect(getGatewayRefunds()).toMatchObject([
      { state: 'failed' },
      { state: 'completed', amountTzs: 5_000 },
    ]);
  });

  it('does not retry a failed refund that completed late', async () => {
    services.paymentsGateway.queueOutcome(expertId, 'failed');
    await declineAsCaller(expertId);
    await settleAtGateway(services, getGatewayRefunds()[0].transferId, 'completed');

    await processDeadlinesAfter(services, MINUTE_MS);

    expect(getGatewayRefunds()).toHaveLength(1);
  });

  it('is refused after a reply that the trigger has not processed', async () => {
    await addThreadMessage(services, threadId, expertId);

    await expect(declineAsCaller(expertId)).rejects.toMatchObject({ errorCode: 'threadAlreadyReplied' });
  });

  it('is refused for another expert', async () => {
    await expect(declineAsCaller('otherExpert')).rejects.toMatchObject({ errorCode: 'forbidden' });
  });
});

describe('question expiry', () => {
  it('keeps a question until 48 hours have passed', async () => {
    await processDeadlinesAfter(services, 48 * HOUR_MS - 1);

    expect((await getThread()).state).toBe('awaitingReply');
  });

  it('refunds a question at 48 hours', async () => {
    await processDeadlinesAfter(services, 48 * HOUR_MS);

    expect(await getThread()).toMatchObject({ state: 'refunded', refundReason: 'questionExpired' });
  });

  it('keeps the payment after a reply that the trigger has not processed', async () => {
    await addThreadMessage(services, threadId, expertId);

    await processDeadlinesAfter(services, 48 * HOUR_MS);

    expect(await getBalanceTzs(services, expertId)).toBe(4_250);
  });

  it('refunds every page of questions although one record fails', async () => {
    await services.firestore.doc(`threads/${threadId}`).update({ paymentId: 'missing' });
    for (let index = 0; index < 12; index++) await createPaidQuestion(services, expertId);

    await processDeadlinesAfter(services, 48 * HOUR_MS);

    expect(getGatewayRefunds()).toHaveLength(12);
  });
});
