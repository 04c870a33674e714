import { randomInt } from 'node:crypto';
import {
  addMilliseconds,
  DomainError,
  MINUTE_MS,
  RESEND_INTERVAL_SECONDS,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Contact,
  type Locale,
  type RequestCodeRequest,
} from '@gwiji/domain';
import * as logger from 'firebase-functions/logger';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { sendToContact, type ContactMessage } from './contactMessages';
import {
  assertNotThrottled,
  getIpSendHistoryReference,
  getSignInCodeReference,
  hashCode,
  SEND_WINDOW_MS,
  type SendHistory,
} from './signInCodes';

const MAX_SENDS_PER_CONTACT = 5;

/** Carriers put many subscribers behind one address, so this limit is looser. */
export const MAX_SENDS_PER_IP_ADDRESS = 200;

const CODE_MESSAGES: Record<Locale, (code: string) => ContactMessage> = {
  en: (code) => ({
    subject: 'Your Gwiji code',
    text: `${code} is your Gwiji code. It expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
  }),
  sw: (code) => ({
    subject: 'Msimbo wako wa Gwiji',
    text: `${code} ni msimbo wako wa Gwiji. Unaisha baada ya dakika ${SIGN_IN_CODE_LIFETIME_MINUTES}. Usimpe mtu yeyote.`,
  }),
};

/** Returns `history` with a send at `now`, or throws when it already has `maxSendCount` recent sends. */
function appendSend(
  history: SendHistory | undefined,
  maxSendCount: number,
  now: Date,
): Omit<SendHistory, 'id'> {
  const sendTimes = (history?.sendTimes ?? []).filter(
    (sentAt) => addMilliseconds(sentAt, SEND_WINDOW_MS) > now,
  );
  const oldestCountedSend = sendTimes.at(-maxSendCount);
  assertNotThrottled(
    'sendLimitReached',
    oldestCountedSend && addMilliseconds(oldestCountedSend, SEND_WINDOW_MS),
    now,
  );
  return { sendTimes: [...sendTimes, now], expiresAt: addMilliseconds(now, SEND_WINDOW_MS) };
}

function storeCode(
  services: ServerServices,
  contact: Contact,
  code: string,
  ipAddress: string,
): Promise<void> {
  const codeReference = getSignInCodeReference(services, contact);
  const ipReference = getIpSendHistoryReference(services, ipAddress);

  return runTransaction(services, async ({ transaction, now }) => {
    const previousCode = (await transaction.get(codeReference)).data();
    const ipHistory = (await transaction.get(ipReference)).data();
    assertNotThrottled('contactLocked', previousCode?.lockedUntil, now);
    assertNotThrottled('resendTooSoon', previousCode?.resendAllowedAt, now);

    transaction.set(ipReference, {
      id: ipReference.id,
      ...appendSend(ipHistory, MAX_SENDS_PER_IP_ADDRESS, now),
    });
    transaction.set(codeReference, {
      id: codeReference.id,
      ...appendSend(previousCode, MAX_SENDS_PER_CONTACT, now),
      codeHash: hashCode(services, contact, code),
      codeExpiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
      resendAllowedAt: addMilliseconds(now, RESEND_INTERVAL_SECONDS * SECOND_MS),
      failedAttemptCount: previousCode?.failedAttemptCount ?? 0,
      lockedUntil: null,
    });
  });
}

/** Sends a one-time code. It reads no account data, so known and unknown contacts get the same answer. */
export async function requestCode(
  services: ServerServices,
  { contact, locale }: RequestCodeRequest,
  ipAddress: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await storeCode(services, contact, code, ipAddress);

  try {
    await sendToContact(services, contact, CODE_MESSAGES[locale](code));
  } catch (error) {
    logger.error('Sign-in code delivery failed.', { contactKind: contact.kind, cause: String(error) });
    await getSignInCodeReference(services, contact).update({ resendAllowedAt: services.clock.getNow() });
    throw new DomainError('codeDeliveryFailed', `The ${contact.kind} sender did not accept the message.`);
  }
}
