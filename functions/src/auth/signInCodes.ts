import { DomainError, getSecondsUntil, HOUR_MS, type Contact, type ErrorCode } from '@gwiji/domain';
import { defineCollection } from '../runtime/collections';
import { calculateHmac } from '../runtime/digests';
import type { ServerServices } from '../services/serverServices';

/** The period of the send limits. A record has no effect this long after its last write. */
export const SEND_WINDOW_MS = HOUR_MS;

export interface SendHistory {
  id: string;
  sendTimes: Date[];
  /** Field of the TTL policy. */
  expiresAt: Date;
}

export interface SignInCode extends SendHistory {
  /** Null after the code was used or the contact was locked. */
  codeHash: string | null;
  codeExpiresAt: Date;
  resendAllowedAt: Date;
  failedAttemptCount: number;
  lockedUntil: Date | null;
}

const getSignInCodeCollection = defineCollection<SignInCode>('signInCodes');
const getSendHistoryCollection = defineCollection<SendHistory>('signInCodes');

function hashWithSecret({ getSetting }: ServerServices, text: string): string {
  return calculateHmac(getSetting('SIGN_IN_CODE_SECRET'), text);
}

export function hashCode(services: ServerServices, contact: Contact, code: string): string {
  return hashWithSecret(services, `code:${contact.address}:${code}`);
}

export function getSignInCodeReference(services: ServerServices, contact: Contact) {
  return getSignInCodeCollection(services.firestore).doc(
    hashWithSecret(services, `contact:${contact.address}`),
  );
}

export function getIpSendHistoryReference(services: ServerServices, ipAddress: string) {
  return getSendHistoryCollection(services.firestore).doc(hashWithSecret(services, `ip:${ipAddress}`));
}

/** Throws `errorCode` with the remaining time while `blockedUntil` is in the future. */
export function assertNotThrottled(
  errorCode: ErrorCode,
  blockedUntil: Date | null | undefined,
  now: Date,
): void {
  if (!blockedUntil || blockedUntil <= now) return;
  const retryAfterSeconds = getSecondsUntil(blockedUntil, now);
  throw new DomainError(errorCode, `Request is throttled until ${blockedUntil.toISOString()}.`, {
    retryAfterSeconds,
    retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
  });
}
