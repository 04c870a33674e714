import { MAX_SLOT_COUNT, MINUTES_PER_DAY } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { deleteDocument, listOwnerDocuments, setDocument, updateDocument } from './operations';

const PATH = 'slots/owner_0';
const SLOT = { expertId: 'owner', weekday: 6, startMinute: 0, endMinute: MINUTES_PER_DAY };
const getAllowedActors = setUpRulesTest({ [PATH]: SLOT });

describe('slots', () => {
  it.each([
    ['listed', listOwnerDocuments('slots')],
    ['created', setDocument(`slots/owner_${MAX_SLOT_COUNT - 1}`, SLOT)],
    ['updated', updateDocument(PATH, { weekday: 0 })],
    ['deleted', deleteDocument(PATH)],
  ])('are %s by the owner only', async (_name, runOperation) => {
    expect(await getAllowedActors(runOperation)).toEqual(['owner']);
  });

  it('refuses an index past the slot limit', async () => {
    expect(await getAllowedActors(setDocument(`slots/owner_${MAX_SLOT_COUNT}`, SLOT))).toEqual([]);
  });

  it.each([
    { expertId: 'otherExpert' },
    { weekday: 7 },
    { startMinute: -1 },
    { endMinute: 0 },
    { endMinute: MINUTES_PER_DAY + 1 },
    { note: 'x' },
  ])('refuses %j', async (fields) => {
    expect(await getAllowedActors(updateDocument(PATH, fields))).toEqual([]);
  });
});
