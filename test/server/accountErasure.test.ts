import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@gwiji/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { linkPartner } from '../../functions/src/accounts/partnerLinks';
import { requestCode } from '../../functions/src/auth/requestCode';
import { getOrCreateExpertId } from '../../functions/src/auth/signInContacts';
import { rejectCall } from '../../functions/src/calls/ringing';
import { createGroup } from '../../functions/src/groups/createGroup';
import { reserveUploadQuota } from '../../functions/src/media/uploadQuota';
import { reviewExpert } from '../../functions/src/profiles/reviewExpert';
import { submitProfile } from '../../functions/src/profiles/submitProfile';
import { closeThread } from '../../functions/src/threads/closeThread';
import { requestWithdrawal } from '../../functions/src/wallet/requestWithdrawal';
import { checkLedgerInvariants } from '../money/ledgerInvariants';
import { bookPaidCall } from '../support/calls';
import { processDeadlinesAfter } from '../support/deadlines';
import { buildProfileRequest, createVerifiedExpert, getBalanceTzs } from '../support/experts';
import { GROUP_DETAILS } from '../support/groups';
import { addThreadMessage, createPaidQuestion } from '../support/questions';
import { readStoredState } from '../support/storedState';
import { createTestServices, getDocument, listDocuments } from '../support/testServices';
import { buildWithdrawalRequest, createPayoutMethod, setWithdrawalFeeBands } from '../support/wallet';

const NAME = 'Zuhura Rweyemamu';
const CONTACT = { kind: 'phone', address: '+255754000111' };

async function createProfile(services) {
  await requestCode(services, { contact: CONTACT, locale: 'en' }, '192.0.2.1');
  const expertId = await getOrCreateExpertId(services, CONTACT);
  await services.auth.createUser({ uid: expertId });
  await submitProfile(services, expertId, buildProfileRequest(services, expertId, { displayName: NAME }));
  await reviewExpert(services, 'reviewer', { expertId, profileRevision: 1, decision: 'verified' });
  await linkPartner(services, expertId, { partnerId: 'PARTNER-77' });
  services.mediaStore.objectPaths.add(`credentials/${expertId}/neverSubmitted`);
  for (const path of ['savedReplies', 'blockedStudents', 'notifications']) {
    await services.firestore.collection(path).add({ expertId, body: NAME });
  }
  await services.firestore.doc(`fallbackCounts/${expertId}`).set({ count: 1 });
  await reserveUploadQuota(services, expertId, 1_000);
  return expertId;
}

async function addFinishedWork(services, expertId) {
  const { threadId } = await createPaidQuestion(services, expertId);
  await addThreadMessage(services, threadId, expertId, 'The paid answer');
  await closeThread(services, expertId, { threadId });
  await rejectCall(services, expertId, await bookPaidCall(services, expertId));

  const details = { ...GROUP_DETAILS, name: `Study with ${NAME}`, description: `Led by ${NAME}` };
  const { groupId } = await createGroup(services, expertId, { requestId: randomUUID(), details });
  await services.firestore.collection(`groups/${groupId}/messages`).add({ senderId: expertId, body: NAME });
  services.mediaStore.objectPaths.add(`groups/${groupId}/portrait`);
  return threadId;
}

async function addWithdrawals(services, expertId) {
  await setWithdrawalFeeBands(services, [{ minAmountTzs: 0, feeTzs: 100 }]);
  services.paymentsGateway.setHolderName(expertId, NAME);
  services.paymentsGateway.queueOutcome(expertId, 'failed', { failureReason: `${NAME} is over the limit` });
  const payoutMethodId = await createPayoutMethod(services, expertId);
  await requestWithdrawal(services, expertId, buildWithdrawalRequest(payoutMethodId, 4_000, 100));
  await requestWithdrawal(services, expertId, buildWithdrawalRequest(payoutMethodId, 4_000, 100));
  return (await getDocument(services, `payoutTokens/${payoutMethodId}`)).token;
}

/** Returns an expert who has used every feature, has no open work and has a balance of 250. */
async function createUsedAccount(services = createTestServices()) {
  const expertId = await createProfile(services);
  const threadId = await addFinishedWork(services, expertId);
  const destinationToken = await addWithdrawals(services, expertId);
  const personalValues = [
    NAME,
    CONTACT.address,
    `"uid":"${expertId}"`,
    `profilePhotos/${expertId}`,
    `credentials/${expertId}`,
    '/portrait',
    'Lecturer in research',
    '"UDSM"',
    'PARTNER-77',
    '••• 456',
    '"mpesa"',
    destinationToken,
  ];

  return {
    services,
    expertId,
    threadId,
    personalValues,
    requestDeletion: () => deleteAccount(services, expertId, { expectedForfeitedTzs: 250 }),
    async scanForPersonalValues() {
      const storedText = JSON.stringify(await readStoredState(services));
      return personalValues.filter((value) => storedText.includes(value));
    },
  };
}

afterEach(() => vi.restoreAllMocks());

describe('account erasure', () => {
  it('leaves no name, contact, photo, credential or destination in Firestore, Auth or the media store', async () => {
    const account = await createUsedAccount();
    expect(await account.scanForPersonalValues()).toEqual(account.personalValues);

    await account.requestDeletion();

    expect(await account.scanForPersonalValues()).toEqual([]);
  });

  it('leaves the uid only in the ledger and in the records of students', async () => {
    const account = await createUsedAccount();

    await account.requestDeletion();
    await processDeadlinesAfter(account.services, 3 * HOUR_MS);

    const { documents } = await readStoredState(account.services);
    const collectionNames = Object.entries(documents)
      .filter((entry) => JSON.stringify(entry).includes(account.expertId))
      .map(([path]) => path.split('/')[0]);
    expect(new Set(collectionNames)).toEqual(
      new Set(['wallets', 'walletTxns', 'earningsTotals', 'paymentTransfers', 'threads', 'calls', 'groups']),
    );
  });

  it('keeps a ledger that still sums', async () => {
    const account = await createUsedAccount();

    await account.requestDeletion();

    await checkLedgerInvariants(account);
    expect(await getBalanceTzs(account.services, account.expertId)).toBe(250);
  });

  it('keeps the answer that a student paid for', async () => {
    const { services, threadId, requestDeletion } = await createUsedAccount();

    await requestDeletion();

    const messages = await listDocuments(services, `threads/${threadId}/messages`);
    expect(messages.map(({ body }) => body)).toContain('The paid answer');
  });

  it('keeps everything of another expert', async () => {
    const services = createTestServices();
    const otherExpertId = await createVerifiedExpert(services);
    await addFinishedWork(services, otherExpertId);
    await addWithdrawals(services, otherExpertId);
    const otherExpertState = await readStoredState(services);

    await (await createUsedAccount(services)).requestDeletion();

    expect(await readStoredState(services)).toMatchObject(otherExpertState);
  });

  it.each([
    ['Auth', ({ auth }) => vi.spyOn(auth, 'deleteUser')],
    ['the media store', ({ mediaStore }) => vi.spyOn(mediaStore, 'deleteDirectory')],
    ['a batch', () => vi.spyOn(WriteBatch.prototype, 'commit')],
  ])('is completed by processDeadlines after a failure of %s', async (_name, spyOnStep) => {
    const account = await createUsedAccount();
    spyOnStep(account.services).mockRejectedValueOnce(new Error('Injected failure.'));
    await expect(account.requestDeletion()).rejects.toThrow('Injected failure.');

    await processDeadlinesAfter(account.services, MINUTE_MS);

    expect(await account.scanForPersonalValues()).toEqual([]);
  });

  it('is completed by a repeated request after a failure in its last step', async () => {
    const account = await createUsedAccount();
    const { mediaStore } = account.services;
    const deleteDirectory = mediaStore.deleteDirectory.bind(mediaStore);
    const spy = vi
      .spyOn(mediaStore, 'deleteDirectory')
      .mockImplementation((directory) =>
        directory.scope === 'groups'
          ? Promise.reject(new Error('Injected failure.'))
          : deleteDirectory(directory),
      );
    await expect(account.requestDeletion()).rejects.toThrow('Injected failure.');
    spy.mockRestore();

    await account.requestDeletion();

    expect(await account.scanForPersonalValues()).toEqual([]);
  });

  it('later removes what another device wrote with a token that was still valid', async () => {
    const account = await createUsedAccount();
    const { services, expertId } = account;
    await account.requestDeletion();
    services.mediaStore.objectPaths.add(`credentials/${expertId}/lateUpload`);
    await services.firestore.collection('savedReplies').add({ expertId, body: NAME });

    await processDeadlinesAfter(account.services, 3 * HOUR_MS);

    expect(await account.scanForPersonalValues()).toEqual([]);
  });

  it('deletes more documents than one batch holds', async () => {
    const { services, expertId, requestDeletion } = await createUsedAccount();
    const batch = services.firestore.batch();
    for (let index = 0; index < 450; index++)
      batch.create(services.firestore.collection('notifications').doc(), { expertId });
    await batch.commit();

    await requestDeletion();

    expect(await listDocuments(services, 'notifications')).toEqual([]);
  });
});
