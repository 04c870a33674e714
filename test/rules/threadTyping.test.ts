import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { listCollection, setDocument } from './operations';

const PATH = 'threads/thread/typing/student';
const STATUS = { typedAt: serverTimestamp() };
const getAllowedActors = setUpRulesTest({
  'threads/thread': { expertId: 'owner', studentId: 'student', state: 'active' },
});

describe('typing statuses of a thread', () => {
  it('are read by the participants', async () => {
    expect(await getAllowedActors(listCollection('threads/thread/typing'))).toEqual(['owner', 'student']);
  });

  it('are written only by their owner', async () => {
    expect(await getAllowedActors(setDocument(PATH, STATUS))).toEqual(['student']);
  });

  it('exist only for participants', async () => {
    const writeOwnStatus = (firestore, uid) => setDoc(doc(firestore, 'threads/thread/typing', uid), STATUS);

    expect(await getAllowedActors(writeOwnStatus)).toEqual(['owner', 'student']);
  });

  it.each([
    ['a client typedAt', { typedAt: new Date('2100-01-01') }],
    ['an unknown field', { ...STATUS, text: 'Habari' }],
  ])('refuse %s', async (_name, fields) => {
    expect(await getAllowedActors(setDocument(PATH, fields))).toEqual([]);
  });
});
