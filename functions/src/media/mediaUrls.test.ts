import {
  createUploadUrlRequestSchema,
  getDownloadUrlsRequestSchema,
  MAX_CLIP_BYTES,
  MAX_FILE_BYTES,
  parseOrThrow,
} from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSubmittedExpert, createVerifiedExpert } from '../../../test/support/experts';
import { createPaidQuestion } from '../../../test/support/questions';
import { createTestServices } from '../../../test/support/testServices';
import { declineQuestion } from '../threads/declineQuestion';
import { createUploadUrl, getDownloadUrls } from './mediaUrls';

const UPLOAD = { scope: 'credentials', ownerId: 'owner', contentType: 'application/pdf', sizeBytes: 1_000 };
let services;

beforeEach(() => {
  services = createTestServices();
});

async function canDownload(callerId, role, objectPath) {
  const { urls } = await getDownloadUrls(services, callerId, { objectPaths: [objectPath] }, role);
  return urls[0] !== null;
}

describe('createUploadUrl', () => {
  it("names a new object in the owner's directory", async () => {
    expect((await createUploadUrl(services, 'owner', UPLOAD, 'expert')).objectPath).toMatch(
      /^credentials\/owner\/[\w-]{36}$/,
    );
  });

  it("refuses another expert's directory", async () => {
    await expect(createUploadUrl(services, 'other', UPLOAD, 'expert')).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });

  it.each([
    [{ sizeBytes: MAX_FILE_BYTES + 1 }, 'fileTooLarge'],
    [{ scope: 'threads', contentType: 'video/mp4', sizeBytes: MAX_CLIP_BYTES + 1 }, 'clipTooLarge'],
    [{ sizeBytes: 0 }, 'fileEmpty'],
    [{ scope: 'threads' }, 'fileTypeUnsupported'],
    [{ scope: 'groups', contentType: 'text/plain\r\nx-other: 1' }, 'fileTypeUnsupported'],
    [{ contentType: 'text/html' }, 'fileTypeUnsupported'],
  ])('refuses %j with %s', (overrides, errorCode) => {
    expect(() => parseOrThrow(createUploadUrlRequestSchema, { ...UPLOAD, ...overrides })).toThrow(errorCode);
  });
});

describe('the media of a thread', () => {
  let expertId;
  let studentId;
  let threadId;

  beforeEach(async () => {
    expertId = await createVerifiedExpert(services);
    ({ studentId, threadId } = await createPaidQuestion(services, expertId));
  });

  const requestUpload = (callerId) =>
    createUploadUrl(services, callerId, { ...UPLOAD, scope: 'threads', ownerId: threadId }, 'student');

  it('is downloaded by its participants', async () => {
    expect(await canDownload(expertId, 'expert', `threads/${threadId}/object`)).toBe(true);
    expect(await canDownload(studentId, 'student', `threads/${threadId}/object`)).toBe(true);
  });

  it.each(['expert', 'student', 'reviewer'])('is withheld from any other %s', async (role) => {
    expect(await canDownload('other', role, `threads/${threadId}/object`)).toBe(false);
  });

  it('takes no upload from another student', async () => {
    await expect(requestUpload('other')).rejects.toMatchObject({ errorCode: 'forbidden' });
  });

  it('takes no upload after the thread has ended', async () => {
    await declineQuestion(services, expertId, { threadId, reason: 'Not my field' });

    await expect(requestUpload(studentId)).rejects.toMatchObject({ errorCode: 'forbidden' });
  });
});

describe('getDownloadUrls', () => {
  it.each([
    ['owner', 'expert', true],
    ['staff', 'reviewer', true],
    ['other', 'expert', false],
    ['other', 'student', false],
  ])('gives caller %s with role %s a credential URL: %s', async (callerId, role, expected) => {
    expect(await canDownload(callerId, role, 'credentials/owner/document')).toBe(expected);
  });

  it("gives a student a verified expert's photo", async () => {
    const expertId = await createVerifiedExpert(services);

    expect(await canDownload('student', 'student', `profilePhotos/${expertId}/photo`)).toBe(true);
  });

  it("withholds an unverified expert's photo", async () => {
    const expertId = await createSubmittedExpert(services);

    expect(await canDownload('student', 'student', `profilePhotos/${expertId}/photo`)).toBe(false);
  });

  it('refuses a path with a parent segment', () => {
    expect(
      getDownloadUrlsRequestSchema.safeParse({ objectPaths: ['credentials/owner/../other/document'] })
        .success,
    ).toBe(false);
  });
});
