import {
  MAX_CLIP_BYTES,
  MAX_CLIP_SECONDS,
  MAX_FILE_BYTES,
  MAX_FILE_NAME_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_PHOTO_EDGE_PX,
  MAX_VOICE_SECONDS,
  WAVEFORM_BAR_COUNT,
} from '@gwiji/domain';
import { serverTimestamp } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesTest } from '../support/rules';
import { setDocument } from './operations';

const ENVELOPE = { senderId: 'owner', sentAt: serverTimestamp(), deliveredAt: null, readAt: null };
const MEDIA = { body: '', mediaUrl: 'threads/thread/object', sizeBytes: MAX_FILE_BYTES };
const VOICE = {
  ...MEDIA,
  type: 'voice',
  contentType: 'audio/mp4',
  durationSec: MAX_VOICE_SECONDS,
  waveform: '9'.repeat(WAVEFORM_BAR_COUNT),
};
const PHOTO = {
  ...MEDIA,
  type: 'photo',
  contentType: 'image/jpeg',
  widthPx: MAX_PHOTO_EDGE_PX,
  heightPx: 900,
};
const CLIP = {
  ...MEDIA,
  type: 'clip',
  contentType: 'video/mp4',
  sizeBytes: MAX_CLIP_BYTES,
  durationSec: MAX_CLIP_SECONDS,
};
const FILE = {
  ...MEDIA,
  type: 'file',
  contentType: 'application/pdf',
  fileName: 'a'.repeat(MAX_FILE_NAME_LENGTH),
};
const QUESTION = { senderId: 'student', type: 'text', body: 'What is a p-value?' };
const QUESTION_PATH = 'threads/thread/messages/question';

const getAllowedActors = setUpRulesTest({
  'threads/thread': { expertId: 'owner', studentId: 'student', state: 'active' },
  'groups/group': { expertId: 'owner' },
  [QUESTION_PATH]: { ...ENVELOPE, ...QUESTION },
});

const createMessage = (content, chatPath = 'threads/thread') =>
  setDocument(`${chatPath}/messages/new`, { ...ENVELOPE, ...content });

describe('a media message in a thread', () => {
  it.each([VOICE, PHOTO, CLIP])('is accepted as a $type at its limits', async (content) => {
    expect(await getAllowedActors(createMessage(content))).toEqual(['owner']);
  });

  it.each([
    'threads/other/object',
    'groups/thread/object',
    'credentials/owner/object',
    'threads/thread/../other/object',
  ])('cannot refer to %s', async (mediaUrl) => {
    expect(await getAllowedActors(createMessage({ ...PHOTO, mediaUrl }))).toEqual([]);
  });

  it.each([
    ['a voice note that is too long', { ...VOICE, durationSec: MAX_VOICE_SECONDS + 1 }],
    ['a waveform that is too long', { ...VOICE, waveform: `${VOICE.waveform}9` }],
    ['a clip that is too long', { ...CLIP, durationSec: MAX_CLIP_SECONDS + 1 }],
    ['a clip that is too large', { ...CLIP, sizeBytes: MAX_CLIP_BYTES + 1 }],
    ['a photo that is too large', { ...PHOTO, sizeBytes: MAX_FILE_BYTES + 1 }],
    ['a photo that is too wide', { ...PHOTO, widthPx: MAX_PHOTO_EDGE_PX + 1 }],
    ['a photo of another content type', { ...PHOTO, contentType: 'text/html' }],
    ['a caption over the limit', { ...PHOTO, body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a text with a mediaUrl', { type: 'text', body: 'Habari', mediaUrl: 'credentials/owner/object' }],
    ['a senderName', { ...PHOTO, senderName: 'Gwiji support' }],
    ['a file', FILE],
  ])('is refused as %s', async (_name, content) => {
    expect(await getAllowedActors(createMessage(content))).toEqual([]);
  });
});

describe('a file in a group', () => {
  const createFile = (overrides) =>
    createMessage({ ...FILE, mediaUrl: 'groups/group/object', ...overrides }, 'groups/group');

  it('is accepted at its limits', async () => {
    expect(await getAllowedActors(createFile())).toEqual(['owner']);
  });

  it.each([
    ['size', { sizeBytes: MAX_FILE_BYTES + 1 }],
    ['name', { fileName: `${FILE.fileName}a` }],
  ])('is refused with a %s over the limit', async (_name, overrides) => {
    expect(await getAllowedActors(createFile(overrides))).toEqual([]);
  });
});

describe('a quoted reply', () => {
  const createReply = (overrides) =>
    createMessage({ type: 'text', body: 'Jibu', replyTo: { id: 'question', ...QUESTION, ...overrides } });

  it('is accepted when it repeats the original', async () => {
    expect(await getAllowedActors(createReply())).toEqual(['owner']);
  });

  it.each([{ body: 'Other words' }, { senderId: 'owner' }, { senderName: 'Neema' }, { id: 'missing' }])(
    'is refused with the altered quote %j',
    async (overrides) => {
      expect(await getAllowedActors(createReply(overrides))).toEqual([]);
    },
  );

  it('is accepted from the expert after the original was deleted', async () => {
    const tombstone = { ...ENVELOPE, ...QUESTION, body: '', deletedAt: new Date('2026-06-01') };

    expect(await getAllowedActors(createReply(), { [QUESTION_PATH]: tombstone })).toEqual(['owner']);
  });
});
