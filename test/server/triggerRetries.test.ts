import { describe, expect, it } from 'vitest';
import { createFunctions } from '../../functions/src/createFunctions';
import { syncGroupSummary } from '../../functions/src/groups/syncGroupSummary';
import { requestWithdrawal } from '../../functions/src/wallet/requestWithdrawal';
import { bookPaidCall } from '../support/calls';
import { createGroupFixture } from '../support/groups';
import { settleAtGateway } from '../support/paymentEvents';
import { addThreadMessage, createPaidQuestion } from '../support/questions';
import { createTestServices } from '../support/testServices';
import { buildWithdrawalRequest, createPayoutMethod, topUpWallet } from '../support/wallet';

/** Returns the event data of the creation of the existing document `path`. */
async function captureCreation({ firestore }, path) {
  const reference = firestore.doc(path);
  return { before: await reference.parent.doc().get(), after: await reference.get() };
}

/** Returns the event data of the change that `runWrite` makes to the document `path`. */
async function captureChange({ firestore }, path, runWrite) {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await runWrite(reference);
  return { before, after: await reference.get() };
}

async function createExpertEvent({ services, expertId }) {
  const fields = { status: 'rejected', pushToken: 'token', pushPlatform: 'android' };
  const data = await captureChange(services, `experts/${expertId}`, (reference) => reference.update(fields));
  return { params: { expertId }, data };
}

/** Each function returns an event on which its trigger has work to do. */
const EVENT_FACTORIES = {
  syncProfileOnExpertUpdate: createExpertEvent,
  notifyOnExpertUpdate: createExpertEvent,
  releaseTokenOnExpertUpdate: createExpertEvent,

  async syncProfileOnSlotWrite({ services, expertId }) {
    return { data: await captureCreation(services, `slots/${expertId}_0`) };
  },

  async syncThreadOnMessageCreate({ services, expertId }) {
    const { threadId } = await createPaidQuestion(services, expertId);
    await addThreadMessage(services, threadId, expertId);
    return { params: { threadId } };
  },

  async syncThreadOnCursorWrite({ services, expertId }) {
    const { threadId } = await createPaidQuestion(services, expertId);
    const cursor = { readUpTo: services.clock.getNow() };
    await services.firestore.doc(`threads/${threadId}/readCursors/${expertId}`).set(cursor);
    return { params: { threadId, readerId: expertId } };
  },

  async syncGroupOnMessageCreate({ services, expertId, groupId, addMessage }) {
    const { id } = await addMessage({ senderId: expertId, type: 'announcement' });
    const data = await services.firestore.doc(`groups/${groupId}/messages/${id}`).get();
    return { params: { groupId }, data };
  },

  syncGroupOnCursorWrite: ({ expertId, groupId }) => ({ params: { groupId, readerId: expertId } }),

  async notifyOnThreadWrite({ services, expertId }) {
    const { threadId } = await createPaidQuestion(services, expertId);
    return { data: await captureCreation(services, `threads/${threadId}`) };
  },

  async notifyOnCallWrite({ services, expertId }) {
    const { callId } = await bookPaidCall(services, expertId);
    return { data: await captureCreation(services, `calls/${callId}`) };
  },

  async notifyOnMembershipWrite({ services, requestToJoin }) {
    const { membershipId } = await requestToJoin();
    return { data: await captureCreation(services, `memberships/${membershipId}`) };
  },

  async notifyOnGroupUpdate({ services, groupId, addMessage }) {
    await addMessage({ senderId: 'member' });
    return {
      data: await captureChange(services, `groups/${groupId}`, () => syncGroupSummary(services, groupId)),
    };
  },

  async notifyOnWalletTxnUpdate({ services, expertId }) {
    await topUpWallet(services, expertId, 5_000);
    services.paymentsGateway.queueOutcome(expertId, 'pending');
    const request = buildWithdrawalRequest(await createPayoutMethod(services, expertId), 5_000);
    const { withdrawalId } = await requestWithdrawal(services, expertId, request);
    const completePayout = () => settleAtGateway(services, withdrawalId, 'completed');
    return { data: await captureChange(services, `walletTxns/${withdrawalId}`, completePayout) };
  },
};

/** Subcollections remain, as they do after any deletion of a document. */
async function deleteTopLevelDocuments({ firestore }) {
  const batch = firestore.batch();
  for (const collection of await firestore.listCollections()) {
    for (const reference of await collection.listDocuments()) batch.delete(reference);
  }
  await batch.commit();
}

describe('triggers that are retried after a failure', () => {
  it('each have an event factory', () => {
    const triggerNames = Object.entries(createFunctions(createTestServices()))
      .filter(([, { __endpoint }]) => __endpoint.eventTrigger?.retry)
      .map(([name]) => name);

    expect(triggerNames.sort()).toEqual(Object.keys(EVENT_FACTORIES).sort());
  });

  it.each(Object.keys(EVENT_FACTORIES))('%s succeeds after its records were deleted', async (name) => {
    const fixture = await createGroupFixture();
    const { services } = fixture;
    const event = { ...(await EVENT_FACTORIES[name](fixture)), time: services.clock.getNow().toISOString() };
    await deleteTopLevelDocuments(services);

    await expect(createFunctions(services)[name].run(event)).resolves.toBeUndefined();
  });
});
