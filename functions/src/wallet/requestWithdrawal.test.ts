import { MINUTE_MS } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { processDeadlinesAfter } from '../../../test/support/deadlines';
import { createVerifiedExpert } from '../../../test/support/experts';
import { deliverPaymentEvent, settleAtGateway } from '../../../test/support/paymentEvents';
import { createPaidQuestion } from '../../../test/support/questions';
import { raceRequests } from '../../../test/support/races';
import { createTestServices, listDocuments } from '../../../test/support/testServices';
import {
  buildWithdrawalRequest,
  createPayoutMethod,
  getWalletAmounts,
  setWithdrawalFeeBands,
  topUpWallet,
} from '../../../test/support/wallet';
import { declineQuestion } from '../threads/declineQuestion';
import { deletePayoutMethod } from './payoutMethods';
import { requestWithdrawal } from './requestWithdrawal';

let services;
let expertId;
let payoutMethodId;

beforeEach(async () => {
  services = createTestServices();
  expertId = await createVerifiedExpert(services);
  payoutMethodId = await createPayoutMethod(services, expertId);
  await setWithdrawalFeeBands(services, [{ minAmountTzs: 20_000, feeTzs: 700 }]);
  await topUpWallet(services, expertId, 20_000);
});

const sendRequest = (request) => requestWithdrawal(services, expertId, request);
const withdrawAmount = (amountTzs, expectedFeeTzs) =>
  sendRequest(buildWithdrawalRequest(payoutMethodId, amountTzs, expectedFeeTzs));
const getPayoutAmounts = () =>
  services.paymentsGateway.getRecords(expertId).map(({ amountTzs }) => amountTzs);
const getWithdrawalRows = async () =>
  (await listDocuments(services, 'walletTxns')).filter(({ type }) => type !== 'topUp');

describe('a completed withdrawal', () => {
  it('writes −19,300 and a fee of −700 for 20,000', async () => {
    await withdrawAmount(20_000, 700);

    expect(await getWithdrawalRows()).toMatchObject([
      { type: 'fee', amountTzs: -700, state: 'completed' },
      { type: 'withdrawal', amountTzs: -19_300, state: 'completed' },
    ]);
  });

  it('pays out the net', async () => {
    await withdrawAmount(20_000, 700);

    expect(getPayoutAmounts()).toEqual([19_300]);
  });

  it('has no fee row when it is free', async () => {
    await withdrawAmount(5_000);

    expect(await getWithdrawalRows()).toMatchObject([{ type: 'withdrawal', amountTzs: -5_000 }]);
  });

  it('pays exactly four of ten concurrent withdrawals of 5,000 from 20,000', async () => {
    const requests = Array.from({ length: 10 }, () => buildWithdrawalRequest(payoutMethodId, 5_000));

    const outcomes = await raceRequests(requests, sendRequest);

    expect(outcomes).toEqual([...Array(4).fill('completed'), ...Array(6).fill('insufficientBalance')]);
    expect(getPayoutAmounts()).toEqual([5_000, 5_000, 5_000, 5_000]);
  });

  it('pays concurrent copies of one request once', async () => {
    const request = buildWithdrawalRequest(payoutMethodId, 5_000);

    await raceRequests([request, request], sendRequest);

    expect(await getWalletAmounts(services, expertId)).toEqual({ balanceTzs: 15_000, pendingTzs: 0 });
  });

  it('answers a repeated request although the wallet is now empty', async () => {
    const request = buildWithdrawalRequest(payoutMethodId, 20_000, 700);
    await requestWithdrawal(services, expertId, request);

    expect((await requestWithdrawal(services, expertId, request)).state).toBe('completed');
  });

  it('leaves a debt when its money is refunded afterwards', async () => {
    const { threadId } = await createPaidQuestion(services, expertId);
    await withdrawAmount(24_250, 700);

    await declineQuestion(services, expertId, { threadId, reason: 'Outside my field' });

    expect((await getWalletAmounts(services, expertId)).balanceTzs).toBe(-4_250);
  });
});

describe('a refused withdrawal', () => {
  it.each([
    [25_000, 700, 'insufficientBalance'],
    [999, 0, 'withdrawalBelowMinimum'],
    [-5_000, 0, 'withdrawalBelowMinimum'],
    [20_000, 234, 'withdrawalFeeChanged'],
  ])('of %i with a shown fee of %i fails with %s', async (amountTzs, expectedFeeTzs, errorCode) => {
    await expect(withdrawAmount(amountTzs, expectedFeeTzs)).rejects.toMatchObject({ errorCode });
    expect(getPayoutAmounts()).toEqual([]);
  });

  it("cannot use another expert's payout method", async () => {
    payoutMethodId = await createPayoutMethod(services, await createVerifiedExpert(services));

    await expect(withdrawAmount(5_000)).rejects.toMatchObject({ errorCode: 'forbidden' });
  });

  it('cannot use a deleted payout method', async () => {
    await deletePayoutMethod(services, expertId, { payoutMethodId });

    await expect(withdrawAmount(5_000)).rejects.toMatchObject({ errorCode: 'payoutMethodNotFound' });
  });

  it('cannot reuse a requestId for another amount', async () => {
    const request = buildWithdrawalRequest(payoutMethodId, 5_000);
    await requestWithdrawal(services, expertId, request);

    await expect(
      requestWithdrawal(services, expertId, { ...request, amountTzs: 6_000 }),
    ).rejects.toMatchObject({ errorCode: 'requestIdReused' });
  });
});

describe('a pending withdrawal', () => {
  let withdrawalId;

  beforeEach(async () => {
    services.paymentsGateway.queueOutcome(expertId, 'pending');
    ({ withdrawalId } = await withdrawAmount(20_000, 700));
  });

  it('reserves its amount', async () => {
    await expect(withdrawAmount(1_000)).rejects.toMatchObject({ errorCode: 'insufficientBalance' });
  });

  it.each([
    [['completed'], 0],
    [['completed', 'completed'], 0],
    [['completed', 'failed'], 0],
    [['failed'], 20_000],
    [['failed', 'failed'], 20_000],
    [['failed', 'completed'], 0],
  ])('with callbacks %j leaves a balance of %i', async (states, balanceTzs) => {
    for (const state of states) await settleAtGateway(services, withdrawalId, state);

    expect(await getWalletAmounts(services, expertId)).toEqual({ balanceTzs, pendingTzs: 0 });
  });

  it('fails both rows with the reason and adds no credit row', async () => {
    await settleAtGateway(services, withdrawalId, 'failed');

    const failure = { state: 'failed', failureReason: 'declinedByProvider' };
    expect(await getWithdrawalRows()).toMatchObject([failure, failure]);
  });

  it('ignores a callback that reports the gross instead of the net', async () => {
    await deliverPaymentEvent(services, {
      type: 'transfer',
      transferId: withdrawalId,
      state: 'failed',
      amountTzs: 20_000,
    });

    expect(await getWalletAmounts(services, expertId)).toEqual({ balanceTzs: 20_000, pendingTzs: -20_000 });
  });
});

describe('a withdrawal with an unknown result', () => {
  it.each(['timeoutAfterSuccess', 'requestLost'])('is paid once after %s', async (outcome) => {
    services.paymentsGateway.queueOutcome(expertId, outcome);
    await withdrawAmount(5_000);

    await processDeadlinesAfter(services, MINUTE_MS);

    expect(await getWalletAmounts(services, expertId)).toEqual({ balanceTzs: 15_000, pendingTzs: 0 });
    expect(getPayoutAmounts()).toEqual([5_000]);
  });

  it('is retried after its payout method was deleted', async () => {
    services.paymentsGateway.queueOutcome(expertId, 'requestLost');
    await withdrawAmount(5_000);
    await deletePayoutMethod(services, expertId, { payoutMethodId });

    await processDeadlinesAfter(services, MINUTE_MS);

    expect(getPayoutAmounts()).toEqual([5_000]);
  });
});
