import { MAX_NAME_LENGTH } from '@gwiji/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import {
  deleteDocument,
  listCollection,
  listOwnerDocuments,
  readDocument,
  setDocument,
  updateDocument,
} from './operations';

const BLOCK_PATH = 'blockedStudents/owner_student';
const NEW_BLOCK_PATH = 'blockedStudents/owner_otherStudent';
const REPORT_PATH = 'abuseReports/report';
const BLOCK = {
  expertId: 'owner',
  studentId: 'student',
  studentName: '🙂'.repeat(MAX_NAME_LENGTH),
  createdAt: serverTimestamp(),
};
const REPORT = { expertId: 'owner', studentId: 'student', category: 'spam' };
const EXPERT = {
  messageRateTzs: 5_000,
  callRatePerMinTzs: 1_000,
  minCallMinutes: 10,
  bookingsPaused: false,
  locale: 'en',
};

const getAllowedActors = setUpRulesTest({
  [BLOCK_PATH]: BLOCK,
  [REPORT_PATH]: REPORT,
  'experts/owner': EXPERT,
});

describe('a block', () => {
  it.each([
    ['listed', listOwnerDocuments('blockedStudents')],
    ['read', readDocument(BLOCK_PATH)],
    ['looked up before it exists', readDocument(NEW_BLOCK_PATH)],
    ['created', setDocument(NEW_BLOCK_PATH, { ...BLOCK, studentId: 'otherStudent' })],
    ['replaced', (firestore, uid) => setDoc(doc(firestore, BLOCK_PATH), { ...BLOCK, expertId: uid })],
    ['deleted', deleteDocument(BLOCK_PATH)],
    ['deleted again', deleteDocument(NEW_BLOCK_PATH)],
  ])('is %s only by its expert', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual(['owner']);
  });

  it.each([
    ['a student other than the one in its id', { studentId: 'otherStudent' }],
    ['a name over the limit', { studentName: `${BLOCK.studentName}a` }],
    ['a client time', { createdAt: new Date(0) }],
    ['an unknown field', { note: 'Rude' }],
  ])('refuses %s', async (_name, fields) => {
    expect(await getAllowedActors(setDocument(BLOCK_PATH, { ...BLOCK, ...fields }))).toEqual([]);
  });
});

describe('an abuse report', () => {
  it.each([
    ['read', readDocument(REPORT_PATH)],
    ['listed', listCollection('abuseReports')],
  ])('is %s only by a reviewer', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual(['reviewer']);
  });

  it.each([
    ['created', setDocument('abuseReports/new', REPORT)],
    ['updated', updateDocument(REPORT_PATH, { category: 'other' })],
    ['deleted', deleteDocument(REPORT_PATH)],
  ])('is %s by no client', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual([]);
  });
});

describe('a partner link', () => {
  it('makes an otherwise allowed profile update fail', async () => {
    const update = { bookingsPaused: true };

    expect(await getAllowedActors(updateDocument('experts/owner', update))).toEqual(['owner']);
    expect(await getAllowedActors(updateDocument('experts/owner', { ...update, partnerId: 'P-1' }))).toEqual(
      [],
    );
  });
});
