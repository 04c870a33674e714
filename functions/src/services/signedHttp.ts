import { MINUTE_MS, SECOND_MS } from '@gwiji/domain';
import { calculateHmac, isDigestEqual } from '../runtime/digests';

export const TIMESTAMP_HEADER = 'x-gwiji-timestamp';
export const SIGNATURE_HEADER = 'x-gwiji-signature';
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface SignedMessage {
  /** Unix time in seconds. */
  timestamp: string | undefined;
  signature: string | undefined;
  rawBody: string;
}

export function calculateSignature(secret: string, timestamp: string, rawBody: string): string {
  return calculateHmac(secret, `${timestamp}.${rawBody}`);
}

export function isSignatureValid(
  { timestamp, signature, rawBody }: SignedMessage,
  secret: string,
  now: Date,
): boolean {
  if (!timestamp || !signature) return false;
  const isRecent = Math.abs(now.getTime() - Number(timestamp) * SECOND_MS) <= MAX_CLOCK_SKEW_MS;
  return isRecent && isDigestEqual(signature, calculateSignature(secret, timestamp, rawBody));
}

interface SignedRequest {
  url: string;
  secret: string;
  payload: object;
  timeoutMs?: number;
}

/** Posts `payload` as signed JSON and returns the response body. Throws on a timeout or a non-2xx status. */
export async function postSignedJson({
  url,
  secret,
  payload,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: SignedRequest): Promise<string> {
  const body = JSON.stringify(payload);
  const timestamp = String(Math.floor(Date.now() / SECOND_MS));
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      [TIMESTAMP_HEADER]: timestamp,
      [SIGNATURE_HEADER]: calculateSignature(secret, timestamp, body),
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseBody = await response.text();
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}.`);
  return responseBody;
}
