import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function calculateSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the same id for each repetition of `key`, and another id for another owner's equal `key`. */
export function deriveDocumentId(ownerId: string, key: string): string {
  return calculateSha256(`${ownerId}/${key}`).slice(0, 24);
}

export function calculateHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}

/** Compares in constant time. */
export function isDigestEqual(actualDigest: string, expectedDigest: string): boolean {
  const actualBytes = Buffer.from(actualDigest);
  const expectedBytes = Buffer.from(expectedDigest);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
