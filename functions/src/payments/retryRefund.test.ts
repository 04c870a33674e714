import { HOUR_MS } from '@gwiji/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createVerifiedExpert, getBalanceTzs } from '../../../test/support/experts';
import { settleAtGateway } from '../../../test/support/paymentEvents';
import { createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, getDocument, listDocuments } from '../../../test/support/testServices';
import { getDeletionStatus } from '../accounts/deletionStatus';
import { declineQuestion } from '../threads/declineQuestion';
import { retryDueTransfers } from './retryDueTransfers';
import { retryRefund } from './retryRefund';

let services;
let gateway;
let expertId;
let question;
let firstAttemptId;
let replacementId;

beforeEach(async () => {
  services = createTestServices();
  gateway = services.paymentsGateway;
  expertId = await createVerifiedExpert(services);
  question = await createPaidQuestion(services, expertId);
  gateway.queueOutcome(expertId, 'failed');
  await declineQuestion(services, expertId, { threadId: question.threadId, reason: 'Outside my field' });
  firstAttemptId = `${question.paymentId}_r5000`;
  replacementId = `${firstAttemptId}_1`;
});

const listGatewayStates = () => gateway.getRecords(expertId, 'refund').map(({ state }) => state);
const listDuplicateRefunds = () => listDocuments(services, 'duplicateRefunds');

async function runNextRetry() {
  services.clock.advanceTime(HOUR_MS);
  await retryDueTransfers(services);
}

async function sendReplacement(outcome) {
  gateway.queueOutcome(expertId, outcome);
  await runNextRetry();
}

describe('a failed refund', () => {
  it('is not replaced when it completed without a callback', async () => {
    gateway.settleTransfer(firstAttemptId, 'completed');

    await runNextRetry();

    expect(listGatewayStates()).toEqual(['completed']);
  });

  it('sets the question refunded when it completed without a callback', async () => {
    gateway.settleTransfer(firstAttemptId, 'completed');

    await runNextRetry();

    expect((await getDocument(services, `threads/${question.threadId}`)).state).toBe('refunded');
  });

  it('is not replaced while the gateway does not confirm the failure', async () => {
    vi.spyOn(gateway, 'refund').mockResolvedValueOnce({ state: 'pending' });

    await runNextRetry();

    expect(await getDocument(services, `paymentTransfers/${replacementId}`)).toBeNull();
  });

  it('is replaced once the gateway confirms the failure', async () => {
    vi.spyOn(gateway, 'refund').mockResolvedValueOnce({ state: 'pending' });
    await runNextRetry();

    await runNextRetry();

    expect(listGatewayStates()).toEqual(['failed', 'completed']);
  });

  it('is no duplicate when only its replacement completes', async () => {
    await sendReplacement('completed');

    expect(await listDuplicateRefunds()).toEqual([]);
  });
});

describe('a failed refund that completes before its replacement', () => {
  it('stops a replacement that was stored but not sent', async () => {
    vi.spyOn(gateway, 'refund')
      .mockResolvedValueOnce({ state: 'failed' })
      .mockRejectedValueOnce(new Error('Instance terminated'));
    await runNextRetry();
    await settleAtGateway(services, firstAttemptId, 'completed');

    await runNextRetry();

    expect(listGatewayStates()).toEqual(['completed']);
  });

  it('stops a replacement whose request was lost, also without a callback', async () => {
    await sendReplacement('requestLost');
    gateway.settleTransfer(firstAttemptId, 'completed');

    await runNextRetry();

    expect(listGatewayStates()).toEqual(['completed']);
  });

  it('stops a replacement that a running deadline scan has already read', async () => {
    await sendReplacement('requestLost');
    const staleReplacement = await getDocument(services, `paymentTransfers/${replacementId}`);
    services.clock.advanceTime(HOUR_MS);
    await settleAtGateway(services, firstAttemptId, 'completed');

    await retryRefund(services, staleReplacement);

    expect(listGatewayStates()).toEqual(['completed']);
  });

  it('prevents a third attempt after the replacement failed', async () => {
    await sendReplacement('failed');
    await settleAtGateway(services, firstAttemptId, 'completed');

    await runNextRetry();

    expect(listGatewayStates()).toEqual(['completed', 'failed']);
  });

  it('records a pending replacement as an unconfirmed duplicate', async () => {
    await sendReplacement('pending');

    await settleAtGateway(services, firstAttemptId, 'completed');

    expect(await listDuplicateRefunds()).toMatchObject([{ id: replacementId, isConfirmed: false }]);
  });

  it('reopens the reconciled record when that replacement completes', async () => {
    await sendReplacement('pending');
    await settleAtGateway(services, firstAttemptId, 'completed');
    await services.firestore
      .doc(`duplicateRefunds/${replacementId}`)
      .update({ reconciledAt: services.clock.getNow() });

    await settleAtGateway(services, replacementId, 'completed');

    expect(await listDuplicateRefunds()).toMatchObject([{ isConfirmed: true, reconciledAt: null }]);
  });

  it('leaves no pending transfer that blocks an account deletion', async () => {
    await sendReplacement('pending');

    await settleAtGateway(services, firstAttemptId, 'completed');

    expect((await getDeletionStatus(services, expertId)).openCounts.transfers).toBe(0);
  });
});

describe('a failed refund that completes after its replacement', () => {
  beforeEach(async () => {
    await sendReplacement('completed');
    await settleAtGateway(services, firstAttemptId, 'completed');
  });

  it('is recorded as a confirmed duplicate of 5,000', async () => {
    expect(await listDuplicateRefunds()).toEqual([
      {
        id: firstAttemptId,
        refundId: firstAttemptId,
        paymentId: question.paymentId,
        studentId: question.studentId,
        amountTzs: 5_000,
        isConfirmed: true,
        detectedAt: new Date('2027-01-04T11:00:00+03:00'),
        reconciledAt: null,
      },
    ]);
  });

  it('debits the expert once', async () => {
    expect(await getBalanceTzs(services, expertId)).toBe(0);
  });

  it('stays reconciled when its callback repeats', async () => {
    const reconciledAt = services.clock.getNow();
    await services.firestore.doc(`duplicateRefunds/${firstAttemptId}`).update({ reconciledAt });

    await settleAtGateway(services, firstAttemptId, 'completed');

    expect(await listDuplicateRefunds()).toMatchObject([{ reconciledAt }]);
  });
});
