import { doc, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { deleteDocument, readDocument, updateDocument } from './operations';

const PATH = 'threads/thread/readCursors/student';
const getAllowedActors = setUpRulesTest({
  'threads/thread': { expertId: 'owner', studentId: 'student', state: 'active' },
  [PATH]: { readUpTo: new Date('2020-06-01') },
});

describe('thread read cursors', () => {
  it('are read by their owner and by the expert', async () => {
    expect(await getAllowedActors(readDocument(PATH))).toEqual(['owner', 'student']);
  });

  it('are advanced only by their owner', async () => {
    expect(await getAllowedActors(updateDocument(PATH, { readUpTo: new Date('2020-07-01') }))).toEqual([
      'student',
    ]);
  });

  it('exist only for participants', async () => {
    const writeOwnCursor = (firestore, uid) =>
      setDoc(doc(firestore, 'threads/thread/readCursors', uid), { readUpTo: new Date('2020-07-01') });

    expect(await getAllowedActors(writeOwnCursor)).toEqual(['owner', 'student']);
  });

  it.each([
    ['an earlier position', { readUpTo: new Date('2020-05-01') }],
    ['a future position', { deliveredUpTo: new Date('2100-01-01') }],
    ['a position that is no timestamp', { readUpTo: 'now' }],
    ['an unknown field', { unreadCount: 0 }],
  ])('refuse %s', async (_name, fields) => {
    expect(await getAllowedActors(updateDocument(PATH, fields))).toEqual([]);
  });

  it('are deleted by nobody', async () => {
    expect(await getAllowedActors(deleteDocument(PATH))).toEqual([]);
  });
});
