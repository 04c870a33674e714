import { MAX_MESSAGE_LENGTH } from '@gwiji/domain';
import { doc, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { deleteDocument, listOwnerDocuments, setDocument, updateDocument } from './operations';

const PATH = 'savedReplies/stored';
const REPLY = { expertId: 'owner', body: 'a'.repeat(MAX_MESSAGE_LENGTH) };
const getAllowedActors = setUpRulesTest({ [PATH]: REPLY });

describe('saved replies', () => {
  it.each([
    ['listed', listOwnerDocuments('savedReplies')],
    ['created', setDocument('savedReplies/new', REPLY)],
    ['edited', updateDocument(PATH, { body: 'Asante' })],
    ['replaced', (firestore, uid) => setDoc(doc(firestore, PATH), { ...REPLY, expertId: uid })],
    ['deleted', deleteDocument(PATH)],
  ])('are %s only by their owner', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual(['owner']);
  });

  it.each([
    ['an empty body', { body: '' }],
    ['a body over the limit', { body: `${REPLY.body}a` }],
    ['an unknown field', { isShared: true }],
  ])('refuse %s', async (_name, fields) => {
    expect(await getAllowedActors(updateDocument(PATH, fields))).toEqual([]);
  });
});
