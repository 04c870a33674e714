import { MAX_MESSAGE_LENGTH } from '@gwiji/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { deleteDocument, listCollection, updateDocument } from './operations';

const THREAD = {
  expertId: 'owner',
  studentId: 'student',
  state: 'awaitingReply',
  replyDeadlineAt: new Date('2100-01-01'),
};
const MESSAGE = { type: 'text', body: 'Habari', sentAt: serverTimestamp(), deliveredAt: null, readAt: null };
const STORED_PATH = 'threads/thread/messages/stored';
const getAllowedActors = setUpRulesTest({
  'threads/thread': THREAD,
  [STORED_PATH]: { ...MESSAGE, senderId: 'owner' },
});

const createMessage = (overrides) => (firestore, uid) =>
  setDoc(doc(firestore, 'threads/thread/messages/new'), { ...MESSAGE, senderId: uid, ...overrides });

describe('thread messages', () => {
  it('are read by the participants', async () => {
    expect(await getAllowedActors(listCollection('threads/thread/messages'))).toEqual(['owner', 'student']);
  });

  it('are created by the participants', async () => {
    expect(await getAllowedActors(createMessage({ body: 'a'.repeat(MAX_MESSAGE_LENGTH) }))).toEqual([
      'owner',
      'student',
    ]);
  });

  it('are created only by their sender', async () => {
    expect(await getAllowedActors(createMessage({ senderId: 'owner' }))).toEqual(['owner']);
  });

  it.each([
    ['an empty body', { body: '' }],
    ['a body over the limit', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a client sentAt', { sentAt: new Date('2020-01-01') }],
    ['a deliveredAt', { deliveredAt: serverTimestamp() }],
    ['a readAt', { readAt: serverTimestamp() }],
    ['the announcement type', { type: 'announcement' }],
    ['an unknown field', { priceTzs: 1 }],
  ])('are refused with %s', async (_name, overrides) => {
    expect(await getAllowedActors(createMessage(overrides))).toEqual([]);
  });

  it.each(['answered', 'declined', 'refunded'])('are refused in a thread with state %s', async (state) => {
    expect(await getAllowedActors(createMessage(), { 'threads/thread': { ...THREAD, state } })).toEqual([]);
  });

  it('are refused after the deadline of an unanswered question', async () => {
    const expiredThread = { ...THREAD, replyDeadlineAt: new Date('2020-01-01') };

    expect(await getAllowedActors(createMessage(), { 'threads/thread': expiredThread })).toEqual([]);
  });

  it('are created after the deadline once the thread is active', async () => {
    const activeThread = { ...THREAD, state: 'active', replyDeadlineAt: new Date('2020-01-01') };

    expect(await getAllowedActors(createMessage(), { 'threads/thread': activeThread })).toEqual([
      'owner',
      'student',
    ]);
  });

  it.each([{ body: 'Edited' }, { readAt: new Date('2020-01-01') }])(
    'are updated with %j by nobody',
    async (fields) => {
      expect(await getAllowedActors(updateDocument(STORED_PATH, fields))).toEqual([]);
    },
  );

  it('are deleted by nobody', async () => {
    expect(await getAllowedActors(deleteDocument(STORED_PATH))).toEqual([]);
  });
});
