import {
  CALL_RATE_PER_MIN_TZS,
  DEFAULT_RATES,
  MAX_BIO_LENGTH,
  MESSAGE_RATE_TZS,
  MIN_CALL_MINUTES,
} from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { deleteDocument, readDocument, setDocument, updateDocument } from './operations';

const PATH = 'experts/owner';
const EXPERT = {
  ...DEFAULT_RATES,
  status: 'submitted',
  bio: '',
  photoUrl: null,
  bookingsPaused: false,
  locale: 'en',
};
const RANGES = Object.entries({
  messageRateTzs: MESSAGE_RATE_TZS,
  callRatePerMinTzs: CALL_RATE_PER_MIN_TZS,
  minCallMinutes: MIN_CALL_MINUTES,
});
const getAllowedActors = setUpRulesTest({ [PATH]: EXPERT });

describe('experts', () => {
  it('is read by the owner and the reviewer', async () => {
    expect(await getAllowedActors(readDocument(PATH))).toEqual(['owner', 'reviewer']);
  });

  it('is created by nobody', async () => {
    expect(await getAllowedActors(setDocument('experts/otherExpert', EXPERT))).toEqual([]);
  });

  it('is deleted by nobody', async () => {
    expect(await getAllowedActors(deleteDocument(PATH))).toEqual([]);
  });

  it.each([
    ...RANGES.flatMap(([fieldName, { min, max }]) => [
      [fieldName, min],
      [fieldName, max],
    ]),
    ['bio', 'a'.repeat(MAX_BIO_LENGTH)],
    ['photoUrl', 'profilePhotos/owner/photo'],
    ['bookingsPaused', true],
    ['locale', 'sw'],
  ])('lets only the owner write a valid %s (case %#)', async (fieldName, value) => {
    expect(await getAllowedActors(updateDocument(PATH, { [fieldName]: value }))).toEqual(['owner']);
  });

  it.each([
    ...RANGES.flatMap(([fieldName, { min, max }]) => [
      [fieldName, min - 1],
      [fieldName, max + 1],
      [fieldName, min + 0.5],
    ]),
    ['bio', 'a'.repeat(MAX_BIO_LENGTH + 1)],
    ['photoUrl', 'profilePhotos/otherExpert/photo'],
    ['photoUrl', 'credentials/owner/document'],
    ['bookingsPaused', 'yes'],
    ['locale', 'fr'],
  ])('refuses an invalid %s (case %#)', async (fieldName, value) => {
    expect(await getAllowedActors(updateDocument(PATH, { [fieldName]: value }))).toEqual([]);
  });

  it.each([
    ['status', 'verified'],
    ['verifiedAt', new Date()],
    ['role', 'reviewer'],
    ['displayName', 'Another Name'],
    ['disciplines', ['medicine']],
    ['regulated', false],
  ])('lets nobody write the server field %s', async (fieldName, value) => {
    expect(await getAllowedActors(updateDocument(PATH, { [fieldName]: value }))).toEqual([]);
  });
});
