import { DAY_MS, MAX_SIGNAL_PAYLOAD_LENGTH, SIGNAL_LIFETIME_MS } from '@gwiji/domain';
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

const PARTICIPANTS = { expertId: 'owner', studentId: 'student' };
const getAllowedActors = setUpRulesTest({
  'calls/call': { ...PARTICIPANTS, state: 'live' },
  'calls/call/signals/existing': { senderId: 'student', payload: '{}' },
  'extensions/extension': { ...PARTICIPANTS, state: 'requested' },
});

function sendSignal(overrides = {}) {
  return (firestore, uid) =>
    setDoc(doc(firestore, 'calls/call/signals/new'), {
      senderId: uid,
      payload: '{}',
      sentAt: serverTimestamp(),
      expiresAt: new Date(Date.now() + SIGNAL_LIFETIME_MS),
      ...overrides,
    });
}

describe.each([
  ['calls', 'calls/call'],
  ['extensions', 'extensions/extension'],
])('%s', (collectionPath, documentPath) => {
  it('are read by their expert and student', async () => {
    expect(await getAllowedActors(readDocument(documentPath))).toEqual(['owner', 'student']);
  });

  it('are listed by expert only by that expert', async () => {
    expect(await getAllowedActors(listOwnerDocuments(collectionPath))).toEqual(['owner']);
  });

  it('are created by no client', async () => {
    expect(await getAllowedActors(setDocument(`${collectionPath}/new`, PARTICIPANTS))).toEqual([]);
  });

  it('are deleted by no client', async () => {
    expect(await getAllowedActors(deleteDocument(documentPath))).toEqual([]);
  });
});

it.each([
  ['the state of a call', 'calls/call', { state: 'ended' }],
  ['the timer', 'calls/call', { serverStartAt: serverTimestamp() }],
  ['a heartbeat', 'calls/call', { 'lastHeartbeatAt.expert': serverTimestamp() }],
  ['an amount', 'calls/call', { netTzs: 1_000_000 }],
  ['the state of an extension', 'extensions/extension', { state: 'paid' }],
])('no client writes %s', async (_name, path, fields) => {
  expect(await getAllowedActors(updateDocument(path, fields))).toEqual([]);
});

describe('signals', () => {
  it('are sent by the participants, up to the payload limit', async () => {
    const payload = 'x'.repeat(MAX_SIGNAL_PAYLOAD_LENGTH);

    expect(await getAllowedActors(sendSignal({ payload }))).toEqual(['owner', 'student']);
  });

  it('are written only by their sender', async () => {
    expect(await getAllowedActors(sendSignal({ senderId: 'student' }))).toEqual(['student']);
  });

  it('are read by the participants', async () => {
    expect(await getAllowedActors(listCollection('calls/call/signals'))).toEqual(['owner', 'student']);
  });

  it.each(['ringing', 'ended'])('are refused in a call that is %s', async (state) => {
    expect(await getAllowedActors(sendSignal(), { 'calls/call': { ...PARTICIPANTS, state } })).toEqual([]);
  });

  it.each([
    ['a longer payload', { payload: 'x'.repeat(MAX_SIGNAL_PAYLOAD_LENGTH + 1) }],
    ['a client time', { sentAt: new Date() }],
    ['no expiry', { expiresAt: null }],
    ['an expiry in three days', { expiresAt: new Date(Date.now() + 3 * DAY_MS) }],
    ['an unknown field', { netTzs: 1 }],
  ])('are refused with %s', async (_name, overrides) => {
    expect(await getAllowedActors(sendSignal(overrides))).toEqual([]);
  });

  it('are changed by nobody', async () => {
    expect(await getAllowedActors(updateDocument('calls/call/signals/existing', { payload: '[]' }))).toEqual(
      [],
    );
  });

  it('are deleted by nobody', async () => {
    expect(await getAllowedActors(deleteDocument('calls/call/signals/existing'))).toEqual([]);
  });
});
