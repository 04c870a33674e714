import { BYTES_PER_MEGABYTE } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServices } from '../../../test/support/testServices';
import { createUploadUrl } from './mediaUrls';
import { reserveUploadQuota } from './uploadQuota';

let services;

beforeEach(async () => {
  services = createTestServices();
  await reserveUploadQuota(services, 'caller', 4_998 * BYTES_PER_MEGABYTE);
});

/** Returns `accepted` or the error code of the refusal. */
function requestUpload(sizeBytes, callerId = 'caller') {
  const request = { scope: 'profilePhotos', ownerId: callerId, contentType: 'image/jpeg', sizeBytes };
  return createUploadUrl(services, callerId, request, 'student').then(
    () => 'accepted',
    (error) => error.errorCode,
  );
}

describe('createUploadUrl after 4,998 MB in one day', () => {
  it('accepts 2 MB', async () => {
    expect(await requestUpload(2 * BYTES_PER_MEGABYTE)).toBe('accepted');
  });

  it('refuses one byte more', async () => {
    expect(await requestUpload(2 * BYTES_PER_MEGABYTE + 1)).toBe('uploadLimitReached');
  });

  it('counts a file of one byte as 1 MB', async () => {
    await requestUpload(1);
    await requestUpload(1);

    expect(await requestUpload(1)).toBe('uploadLimitReached');
  });

  it('does not count a refused file', async () => {
    await requestUpload(3 * BYTES_PER_MEGABYTE);

    expect(await requestUpload(2 * BYTES_PER_MEGABYTE)).toBe('accepted');
  });

  it('accepts the file of another caller', async () => {
    expect(await requestUpload(3 * BYTES_PER_MEGABYTE, 'otherCaller')).toBe('accepted');
  });

  it('has a new quota at East Africa midnight', async () => {
    services.clock.setNow('2027-01-05T00:00:00+03:00');

    expect(await requestUpload(3 * BYTES_PER_MEGABYTE)).toBe('accepted');
  });
});
