import { describe, expect, it } from 'vitest';
import { setUpRulesTest, SIGNED_IN_ACTORS } from '../support/rules';
import {
  deleteDocument,
  listCollection,
  listOwnerDocuments,
  readDocument,
  setDocument,
  updateDocument,
} from './operations';

const FIELDS = { expertId: 'owner', studentId: 'student' };
const getAllowedActors = setUpRulesTest({});

describe.each([
  ['config/platform', [...SIGNED_IN_ACTORS, 'signedOut']],
  ['publicProfiles/owner', SIGNED_IN_ACTORS],
  ['students/student', ['student']],
  ['credentials/owner_0', ['owner', 'reviewer']],
  ['threads/thread', ['owner', 'student']],
  ['wallets/owner', ['owner']],
  ['walletTxns/row', ['owner']],
  ['earningsTotals/owner_2027-01', ['owner']],
  ['payoutMethods/method', ['owner']],
  ['payoutTokens/method', []],
  ['destinationLookups/owner', []],
  ['uploadedMegabytes/owner', []],
  ['paymentTransfers/transfer', []],
  ['duplicateRefunds/transfer', []],
  ['accountErasures/owner', []],
  ['signInCodes/code', []],
  ['signInContacts/contact', []],
  ['unknownCollection/owner', []],
])('server-written document %s', (path, expectedReaders) => {
  it(`is read by [${expectedReaders}]`, async () => {
    expect(await getAllowedActors(readDocument(path), { [path]: FIELDS })).toEqual(expectedReaders);
  });

  it('is created by nobody', async () => {
    expect(await getAllowedActors(setDocument(path, FIELDS))).toEqual([]);
  });

  it('is updated by nobody', async () => {
    expect(await getAllowedActors(updateDocument(path, { amountTzs: 1 }), { [path]: FIELDS })).toEqual([]);
  });

  it('is deleted by nobody', async () => {
    expect(await getAllowedActors(deleteDocument(path), { [path]: FIELDS })).toEqual([]);
  });
});

describe.each(['threads', 'walletTxns', 'earningsTotals', 'payoutMethods'])('collection %s', (path) => {
  it("lists an expert's documents for that expert only", async () => {
    expect(await getAllowedActors(listOwnerDocuments(path))).toEqual(['owner']);
  });

  it('is listed whole by nobody', async () => {
    expect(await getAllowedActors(listCollection(path))).toEqual([]);
  });
});
