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

const GROUP = { expertId: 'owner', isAnnouncementsOnly: false };
const MEMBERSHIP_PATH = 'memberships/group_student';
const MEMBERSHIP = {
  expertId: 'owner',
  groupId: 'group',
  studentId: 'student',
  studentName: 'Neema Kimaro',
  state: 'active',
  accessEndsAt: new Date('2100-01-01'),
};
const MESSAGE_PATH = 'groups/group/messages/stored';
const MESSAGE = { type: 'text', body: 'Habari', sentAt: serverTimestamp(), deliveredAt: null, readAt: null };
const FILE = {
  type: 'file',
  mediaUrl: 'groups/group/notes',
  contentType: 'application/pdf',
  sizeBytes: 1,
  fileName: 'Notes.pdf',
};

const getAllowedActors = setUpRulesTest({
  'groups/group': GROUP,
  [MEMBERSHIP_PATH]: MEMBERSHIP,
  [MESSAGE_PATH]: { ...MESSAGE, senderId: 'student' },
});

const getNameFields = (uid) => (uid === 'owner' ? {} : { senderName: 'Neema Kimaro' });
const createMessage = (overrides) => (firestore, uid) =>
  setDoc(doc(firestore, 'groups/group/messages/new'), {
    ...MESSAGE,
    senderId: uid,
    ...getNameFields(uid),
    ...overrides,
  });
const writeTypingStatus = (typistId) => (firestore, uid) =>
  setDoc(doc(firestore, 'groups/group/typing', typistId ?? uid), {
    typedAt: serverTimestamp(),
    ...getNameFields(uid),
  });
const writeReadCursor = (readerId) => (firestore, uid) =>
  setDoc(doc(firestore, 'groups/group/readCursors', readerId ?? uid), { readUpTo: serverTimestamp() });

const MEMBER_OPERATIONS = Object.entries({
  'read the group': readDocument('groups/group'),
  'read messages': listCollection('groups/group/messages'),
  'read typing statuses': listCollection('groups/group/typing'),
  'post a text': createMessage(),
  'post a file': createMessage(FILE),
  'report typing': writeTypingStatus(),
  'move a read cursor': writeReadCursor(),
});

describe('the owner and an active member', () => {
  it.each(MEMBER_OPERATIONS)('can %s', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual(['owner', 'student']);
  });
});

describe.each([
  ['removed', { state: 'removed' }],
  ['lapsed', { state: 'lapsed' }],
  ['only requested', { state: 'requested', accessEndsAt: null }],
  ['past paidUntil', { accessEndsAt: new Date('2020-01-01') }],
])('a member who is %s', (_state, fields) => {
  it.each(MEMBER_OPERATIONS)('cannot %s', async (_name, operation) => {
    expect(await getAllowedActors(operation, { [MEMBERSHIP_PATH]: { ...MEMBERSHIP, ...fields } })).toEqual([
      'owner',
    ]);
  });
});

describe('groups and memberships', () => {
  it.each(['groups', 'memberships'])('of an expert are listed from %s only by that expert', async (path) => {
    expect(await getAllowedActors(listOwnerDocuments(path))).toEqual(['owner']);
  });

  it('let a student read their own membership', async () => {
    expect(await getAllowedActors(readDocument(MEMBERSHIP_PATH))).toEqual(['owner', 'student']);
  });

  it.each([
    ['create a group', setDocument('groups/new', GROUP)],
    ['update a group', updateDocument('groups/group', { monthlyPriceTzs: 1_000 })],
    ['delete a group', deleteDocument('groups/group')],
    [
      'create a membership',
      setDocument('memberships/group_otherStudent', { ...MEMBERSHIP, studentId: 'otherStudent' }),
    ],
    ['update a membership', updateDocument(MEMBERSHIP_PATH, { accessEndsAt: new Date('2200-01-01') })],
    ['delete a membership', deleteDocument(MEMBERSHIP_PATH)],
  ])('let no client %s', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual([]);
  });
});

describe('the group chat', () => {
  it.each([
    ['message', createMessage({ senderId: 'student' })],
    ['typing status', writeTypingStatus('student')],
    ['read cursor', writeReadCursor('student')],
  ])("takes a member's %s only from that member", async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual(['student']);
  });

  it('takes an announcement only from the owner', async () => {
    expect(await getAllowedActors(createMessage({ type: 'announcement' }))).toEqual(['owner']);
  });

  it('takes messages only from the owner in announcements-only mode', async () => {
    const documents = { 'groups/group': { ...GROUP, isAnnouncementsOnly: true } };

    expect(await getAllowedActors(createMessage(), documents)).toEqual(['owner']);
  });

  it('shows the read cursors only to the owner', async () => {
    expect(await getAllowedActors(listCollection('groups/group/readCursors'))).toEqual(['owner']);
  });

  it.each([
    ['post under another name', createMessage({ senderName: 'Dr. Amina' })],
    ["post another group's file", createMessage({ ...FILE, mediaUrl: 'groups/other/notes' })],
    ['edit a message', updateDocument(MESSAGE_PATH, { body: 'Edited' })],
    ['delete a message', deleteDocument(MESSAGE_PATH)],
  ])('lets no client %s', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual([]);
  });
});
