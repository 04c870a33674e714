import {
  createUploadUrlRequestSchema,
  getDownloadUrlsRequestSchema,
  MAX_FILE_BYTES,
  parseOrThrow,
} from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSubmittedExpert, createVerifiedExpert } from '../../../test/support/experts';
import { createTestServices } from '../../../test/support/testServices';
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
    [{ sizeBytes: 0 }, 'fileEmpty'],
    [{ contentType: 'text/html' }, 'fileTypeUnsupported'],
  ])('refuses %j with %s', (overrides, errorCode) => {
    expect(() => parseOrThrow(createUploadUrlRequestSchema, { ...UPLOAD, ...overrides })).toThrow(errorCode);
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
