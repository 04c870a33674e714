import { describe, expect, it } from 'vitest';
import { createScheduledCall } from '../../../test/support/calls';
import { createDraftExpert, createAccount, getBalanceTzs } from '../../../test/support/experts';
import { createGroupFixture } from '../../../test/support/groups';
import { settleAtGateway } from '../../../test/support/paymentEvents';
import { createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, getDocument, listDocuments } from '../../../test/support/testServices';
import { buildWithdrawalRequest, createPayoutMethod, topUpWallet } from '../../../test/support/wallet';
import { getOrCreateExpertId } from '../auth/signInContacts';
import { rejectCall } from '../calls/ringing';
import { syncPublicProfile } from '../profiles/publicProfiles';
import { declineQuestion } from '../threads/declineQuestion';
import { requestWithdrawal } from '../wallet/requestWithdrawal';
import { deleteAccount } from './deleteAccount';
import { getDeletionStatus } from './deletionStatus';

const NO_OPEN_WORK = { questions: 0, calls: 0, joinRequests: 0, members: 0, transfers: 0 };

const requestDeletion = ({ services, expertId }, expectedForfeitedTzs = 0) =>
  deleteAccount(services, expertId, { expectedForfeitedTzs });

const isDeleted = async ({ services, expertId }) => !(await getDocument(services, `experts/${expertId}`));

async function withdrawBalance({ services, expertId }, outcome = 'completed') {
  const request = buildWithdrawalRequest(
    await createPayoutMethod(services, expertId),
    await getBalanceTzs(services, expertId),
  );
  services.paymentsGateway.queueOutcome(expertId, outcome);
  return requestWithdrawal(services, expertId, request);
}

const OPEN_WORK_FIXTURES = {
  async questions() {
    const account = await createAccount();
    await createPaidQuestion(account.services, account.expertId);
    return account;
  },
  calls: createScheduledCall,
  async joinRequests() {
    const group = await createGroupFixture();
    await group.requestToJoin();
    return group;
  },
  async members() {
    const group = await createGroupFixture();
    await group.addMember();
    return group;
  },
};

describe('deleteAccount', () => {
  it.each(Object.entries(OPEN_WORK_FIXTURES))('is blocked by open %s', async (kind, createFixture) => {
    const account = await createFixture();
    await withdrawBalance(account);

    await expect(requestDeletion(account)).rejects.toMatchObject({ errorCode: 'deletionBlocked' });
    expect(await getDeletionStatus(account.services, account.expertId)).toEqual({
      openCounts: { ...NO_OPEN_WORK, [kind]: 1 },
      withdrawableTzs: 0,
      forfeitedTzs: 0,
    });
  });

  it('is blocked by a pending payment', async () => {
    const account = await createAccount();
    account.services.paymentsGateway.queueOutcome(account.expertId, 'pending');
    await createPaidQuestion(account.services, account.expertId);

    await expect(requestDeletion(account)).rejects.toMatchObject({ errorCode: 'deletionBlocked' });
  });

  it('is blocked by a pending withdrawal of the whole balance', async () => {
    const account = await createAccount();
    await topUpWallet(account.services, account.expertId, 20_000);
    await withdrawBalance(account, 'pending');

    await expect(requestDeletion(account)).rejects.toMatchObject({ errorCode: 'deletionBlocked' });
  });

  it('is blocked by a balance of 1,000, even if the expert offers to give it up', async () => {
    const account = await createAccount();
    await topUpWallet(account.services, account.expertId, 1_000);

    await expect(requestDeletion(account, 1_000)).rejects.toMatchObject({ errorCode: 'deletionBlocked' });
  });

  it('refuses to give up a balance of 999 that was not confirmed', async () => {
    const account = await createAccount();
    await topUpWallet(account.services, account.expertId, 999);

    await expect(requestDeletion(account)).rejects.toMatchObject({ errorCode: 'forfeitedBalanceChanged' });
  });

  it('gives up a confirmed balance of 999', async () => {
    const account = await createAccount();
    await topUpWallet(account.services, account.expertId, 999);

    await requestDeletion(account, 999);

    expect(await isDeleted(account)).toBe(true);
  });

  it('leaves a debt on the ledger', async () => {
    const account = await createAccount();
    const { services, expertId } = account;
    const { threadId } = await createPaidQuestion(services, expertId);
    await withdrawBalance(account);
    await declineQuestion(services, expertId, { threadId, reason: 'Not my field' });

    await requestDeletion(account);

    expect(await getBalanceTzs(services, expertId)).toBe(-4_250);
  });

  it('deletes a profile that was never submitted', async () => {
    const services = createTestServices();
    const account = { services, expertId: await createDraftExpert(services) };

    await requestDeletion(account);

    expect(await isDeleted(account)).toBe(true);
  });

  it('closes the free conversation of a past call', async () => {
    const booking = await createScheduledCall();
    await rejectCall(booking.services, booking.expertId, booking);

    await requestDeletion(booking);

    expect(await listDocuments(booking.services, 'threads')).toMatchObject([{ state: 'answered' }]);
  });

  it('lets either a concurrent purchase or the deletion succeed, never both', async () => {
    const account = await createAccount();
    const { services, expertId } = account;

    const results = await Promise.allSettled([
      createPaidQuestion(services, expertId),
      requestDeletion(account),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(services.paymentsGateway.getRecords(expertId)).toHaveLength((await isDeleted(account)) ? 0 : 1);
  });
});

describe('after deleteAccount', () => {
  it('the same contact signs in to a new account', async () => {
    const services = createTestServices();
    const contact = { kind: 'phone', address: '+255754000111' };
    const expertId = await getOrCreateExpertId(services, contact);
    await requestDeletion({ services, expertId });

    expect(await getOrCreateExpertId(services, contact)).not.toBe(expertId);
  });

  it('a purchase is refused without a charge', async () => {
    const { services, expertId } = await createAccount();
    await requestDeletion({ services, expertId });

    await expect(createPaidQuestion(services, expertId)).rejects.toMatchObject({ errorCode: 'notFound' });
    expect(services.paymentsGateway.getRecords(expertId)).toEqual([]);
  });

  it('a failed payment that completes late is refunded in full', async () => {
    const { services, expertId } = await createAccount();
    services.paymentsGateway.queueOutcome(expertId, 'failed');
    const { paymentId } = await createPaidQuestion(services, expertId);
    await requestDeletion({ services, expertId });

    await settleAtGateway(services, paymentId, 'completed');

    expect(services.paymentsGateway.getRecords(expertId)).toMatchObject([
      { operation: 'credit', amountTzs: 5_000 },
      { operation: 'refund', amountTzs: 5_000, state: 'completed' },
    ]);
  });

  it('a failed payout that completes late is recorded', async () => {
    const account = await createAccount();
    const { services, expertId } = account;
    await topUpWallet(services, expertId, 20_000);
    const { withdrawalId } = await withdrawBalance(account, 'failed');
    await withdrawBalance(account);
    await requestDeletion(account);

    await settleAtGateway(services, withdrawalId, 'completed');

    expect(await getBalanceTzs(services, expertId)).toBe(-20_000);
  });

  it('a top-up is refused', async () => {
    const { services, expertId } = await createAccount();
    await requestDeletion({ services, expertId });

    expect(await topUpWallet(services, expertId, 5_000)).toMatchObject({ result: 'unknownExpert' });
  });

  it('a late profile trigger publishes nothing', async () => {
    const { services, expertId } = await createAccount();
    await requestDeletion({ services, expertId });

    await syncPublicProfile(services, expertId);

    expect(await listDocuments(services, 'publicProfiles')).toEqual([]);
  });
});
