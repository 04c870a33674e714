import { MINUTE_MS } from '@gwiji/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';
import { declineQuestion } from '../../functions/src/threads/declineQuestion';
import { requestWithdrawal } from '../../functions/src/wallet/requestWithdrawal';
import { bookPaidCall, createLiveCall, payForExtension } from '../support/calls';
import { processDeadlinesAfter } from '../support/deadlines';
import { createAccount, getBalanceTzs } from '../support/experts';
import { createGroupFixture } from '../support/groups';
import { settleAtGateway } from '../support/paymentEvents';
import { createPaidQuestion } from '../support/questions';
import { getDocument } from '../support/testServices';
import { buildWithdrawalRequest, createPayoutMethod, topUpWallet } from '../support/wallet';

const CONTENTION_ERROR = Object.assign(new Error('Too much contention.'), { code: GrpcStatus.ABORTED });

function failNextTransaction({ firestore }) {
  vi.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(CONTENTION_ERROR);
}

/** Lets the next `operation` complete at the gateway and fails the transaction that settles it. */
function failNextSettlement(services, operation) {
  const gateway = services.paymentsGateway;
  const sendTransfer = gateway[operation].bind(gateway);
  vi.spyOn(gateway, operation).mockImplementationOnce((request) => {
    failNextTransaction(services);
    return sendTransfer(request);
  });
}

describe('a charge whose settlement fails', () => {
  it.each([
    ['askQuestion', createAccount, ({ services, expertId }) => createPaidQuestion(services, expertId)],
    ['bookCall', createAccount, ({ services, expertId }) => bookPaidCall(services, expertId)],
    ['requestExtension', () => createLiveCall(480), (booking) => payForExtension(booking)],
    ['requestMembership', createGroupFixture, ({ requestToJoin }) => requestToJoin()],
  ])('makes %s answer pending', async (_name, createFixture, requestPurchase) => {
    const fixture = await createFixture();
    failNextSettlement(fixture.services, 'credit');

    expect((await requestPurchase(fixture)).state).toBe('pending');
  });

  it('is credited by the next retry', async () => {
    const { services, expertId } = await createAccount();
    failNextSettlement(services, 'credit');
    await createPaidQuestion(services, expertId);

    await processDeadlinesAfter(services, MINUTE_MS);

    expect(await getBalanceTzs(services, expertId)).toBe(4_250);
  });
});

describe('a payout whose settlement fails', () => {
  async function prepareWithdrawal() {
    const { services, expertId } = await createAccount();
    await topUpWallet(services, expertId, 20_000);
    const request = buildWithdrawalRequest(await createPayoutMethod(services, expertId), 5_000);
    failNextSettlement(services, 'payout');
    return () => requestWithdrawal(services, expertId, request);
  }

  it('makes requestWithdrawal answer pending', async () => {
    const sendRequest = await prepareWithdrawal();

    expect((await sendRequest()).state).toBe('pending');
  });

  it('is completed by a repeated request', async () => {
    const sendRequest = await prepareWithdrawal();
    await sendRequest();

    expect((await sendRequest()).state).toBe('completed');
  });
});

it('declines a question although the settlement of its refund fails', async () => {
  const { services, expertId } = await createAccount();
  const { threadId } = await createPaidQuestion(services, expertId);
  failNextSettlement(services, 'refund');

  await declineQuestion(services, expertId, { threadId, reason: 'Outside my field' });

  expect((await getDocument(services, `threads/${threadId}`)).state).toBe('declined');
});

it('rejects a callback whose settlement fails, so the payment service repeats it', async () => {
  const { services, expertId } = await createAccount();
  services.paymentsGateway.queueOutcome(expertId, 'pending');
  const { paymentId } = await createPaidQuestion(services, expertId);
  failNextTransaction(services);

  await expect(settleAtGateway(services, paymentId, 'completed')).rejects.toBe(CONTENTION_ERROR);
});
