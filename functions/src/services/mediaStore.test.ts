import { generateKeyPairSync } from 'node:crypto';
import { cert, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createBucketMediaStore } from './mediaStore';

// With a private key the Storage SDK signs URLs locally and makes no request.
const privateKey = generateKeyPairSync('rsa', { modulusLength: 2_048 }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});
const credential = cert({ projectId: 'demo-gwiji', clientEmail: 'test@gwiji.example', privateKey });
const mediaStore = createBucketMediaStore(getStorage(initializeApp({ credential, storageBucket: 'bucket' })));

describe('createBucketMediaStore', () => {
  it('signs the type, the size and the no-overwrite condition of an upload', async () => {
    const { url } = await mediaStore.createUploadTarget({
      objectPath: 'credentials/a/b',
      contentType: 'application/pdf',
      sizeBytes: 10,
    });

    expect(new URL(url).searchParams.get('X-Goog-SignedHeaders')).toBe(
      'content-type;host;x-goog-content-length-range;x-goog-if-generation-match',
    );
  });

  it('issues a download URL that expires after 15 minutes', async () => {
    vi.setSystemTime('2027-01-04T10:00:00+03:00');
    onTestFinished(() => void vi.useRealTimers());

    const url = await mediaStore.createDownloadUrl('credentials/a/b');

    expect(new URL(url).searchParams.get('X-Goog-Expires')).toBe('900');
  });
});
