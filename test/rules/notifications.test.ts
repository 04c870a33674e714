import {
  DEFAULT_NOTIFICATION_SETTINGS,
  DEFAULT_RATES,
  MAX_PUSH_TOKEN_LENGTH,
  NOTIFICATION_PREFERENCES,
} from '@gwiji/domain';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { deleteDocument, listOwnerDocuments, readDocument, setDocument, updateDocument } from './operations';

const PATH = 'notifications/stored';
const NOTIFICATION = { expertId: 'owner', title: 'New paid question', receivedAt: null, fallbackAt: null };
const LONGEST_TOKEN = 'a'.repeat(MAX_PUSH_TOKEN_LENGTH);
const getAllowedActors = setUpRulesTest({
  [PATH]: NOTIFICATION,
  'fallbackCounts/owner': { dayKey: '2027-01-04', count: 10 },
  'experts/owner': {
    ...DEFAULT_RATES,
    ...DEFAULT_NOTIFICATION_SETTINGS,
    bookingsPaused: false,
    locale: 'en',
  },
});

describe('notifications', () => {
  it.each([
    ['read', readDocument(PATH)],
    ['listed', listOwnerDocuments('notifications')],
    ['acknowledged', updateDocument(PATH, { receivedAt: serverTimestamp() })],
  ])('are %s only by their expert', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual(['owner']);
  });

  it.each([
    ['creates one', setDocument('notifications/new', NOTIFICATION)],
    ['deletes one', deleteDocument(PATH)],
    ['sets receivedAt to a time of its own', updateDocument(PATH, { receivedAt: new Date(0) })],
    ['schedules an SMS', updateDocument(PATH, { receivedAt: serverTimestamp(), fallbackAt: new Date() })],
    ['reads the SMS count', readDocument('fallbackCounts/owner')],
    ['resets the SMS count', updateDocument('fallbackCounts/owner', { count: 0 })],
  ])('no client %s', async (_name, operation) => {
    expect(await getAllowedActors(operation)).toEqual([]);
  });
});

describe('notification settings', () => {
  it.each([
    ['an Android token', { pushToken: LONGEST_TOKEN, pushPlatform: 'android' }],
    ['an iOS token', { pushToken: 'token', pushPlatform: 'ios' }],
    ['no token', { pushToken: null, pushPlatform: null }],
    ['every preference', { disabledNotifications: NOTIFICATION_PREFERENCES }],
  ])('accept %s only from their expert', async (_name, fields) => {
    expect(await getAllowedActors(updateDocument('experts/owner', fields))).toEqual(['owner']);
  });

  it.each([
    ['a token over the limit', { pushToken: `${LONGEST_TOKEN}a`, pushPlatform: 'android' }],
    ['a token without a platform', { pushToken: 'token' }],
    ['an unknown platform', { pushToken: 'token', pushPlatform: 'web' }],
    ['an unknown preference', { disabledNotifications: ['adverts'] }],
    ['a repeated preference', { disabledNotifications: ['questions', 'questions'] }],
    ['preferences that are not a list', { disabledNotifications: 'questions' }],
    ['the removal of the preferences', { disabledNotifications: deleteField() }],
  ])('refuse %s', async (_name, fields) => {
    expect(await getAllowedActors(updateDocument('experts/owner', fields))).toEqual([]);
  });
});
