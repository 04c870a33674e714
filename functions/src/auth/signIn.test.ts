import { HOUR_MS, MINUTE_MS, parseSignInCode, SECOND_MS } from '@gwiji/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createTestServices,
  getDocument,
  listDocuments,
  START_TIME,
} from '../../../test/support/testServices';
import { MAX_SENDS_PER_IP_ADDRESS, requestCode } from './requestCode';
import { getIpSendHistoryReference } from './signInCodes';
import { getOrCreateExpertId } from './signInContacts';
import { verifyCode } from './verifyCode';

const contact = { kind: 'phone', address: '+255754123456' };
const IP_ADDRESS = '127.0.0.1';
let services;

beforeEach(() => {
  services = createTestServices();
});

async function sendCode() {
  await requestCode(services, { contact, locale: 'en' }, IP_ADDRESS);
  return parseSignInCode(services.smsSender.messages.at(-1).text).value;
}

async function getTokenPayload(code) {
  const { token } = await verifyCode(services, { contact, code });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
}

async function enterWrongCodes(attemptCount) {
  let lastError;
  for (let index = 0; index < attemptCount; index++) {
    lastError = await verifyCode(services, { contact, code: 'wrong' }).catch((error) => error);
  }
  return lastError;
}

describe('requestCode', () => {
  it('sends a phone its code by SMS', async () => {
    await sendCode();

    expect(services.smsSender.messages).toEqual([
      { to: '+255754123456', text: expect.stringMatching(/^\d{6} is your Gwiji code/) },
    ]);
  });

  it('sends an e-mail in the requested language', async () => {
    await requestCode(
      services,
      { contact: { kind: 'email', address: 'amina@example.com' }, locale: 'sw' },
      IP_ADDRESS,
    );

    expect(services.emailSender.messages).toMatchObject([
      { to: 'amina@example.com', subject: 'Msimbo wako wa Gwiji' },
    ]);
  });

  it('stores the code as a digest', async () => {
    await sendCode();

    const records = await listDocuments(services, 'signInCodes');
    expect(records.flatMap((record) => record.codeHash ?? [])).toEqual([
      expect.stringMatching(/^[0-9a-f]{64}$/),
    ]);
  });

  it('refuses a resend within 30 seconds', async () => {
    await sendCode();
    services.clock.advanceTime(29 * SECOND_MS);

    await expect(sendCode()).rejects.toMatchObject({
      errorCode: 'resendTooSoon',
      parameters: { retryAfterSeconds: 1 },
    });
  });

  it('refuses a sixth send within an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await sendCode();
      services.clock.advanceTime(MINUTE_MS);
    }

    await expect(sendCode()).rejects.toMatchObject({
      errorCode: 'sendLimitReached',
      parameters: { retryAfterMinutes: 55 },
    });
  });

  it('does not count sends that are an hour old', async () => {
    for (let index = 0; index < 5; index++) {
      await sendCode();
      services.clock.advanceTime(HOUR_MS / 5);
    }

    expect(await sendCode()).toMatch(/^\d{6}$/);
  });

  it('refuses an IP address at its hourly limit', async () => {
    await getIpSendHistoryReference(services, IP_ADDRESS).set({
      sendTimes: Array(MAX_SENDS_PER_IP_ADDRESS).fill(START_TIME),
    });

    await expect(sendCode()).rejects.toMatchObject({ errorCode: 'sendLimitReached' });
  });

  it('allows an immediate resend after a failed delivery', async () => {
    vi.spyOn(services.smsSender, 'send').mockRejectedValueOnce(new Error('Status 503'));
    await expect(sendCode()).rejects.toMatchObject({ errorCode: 'codeDeliveryFailed' });

    expect(await sendCode()).toMatch(/^\d{6}$/);
  });
});

describe('verifyCode', () => {
  it('returns a token with the expert role', async () => {
    expect((await getTokenPayload(await sendCode())).claims).toEqual({ role: 'expert' });
  });

  it('creates a draft expert at the first sign-in', async () => {
    const { uid } = await getTokenPayload(await sendCode());

    expect(await getDocument(services, `experts/${uid}`)).toMatchObject({ status: 'draft', authUserId: uid });
  });

  it('returns the existing uid at a later sign-in', async () => {
    const expertId = await getOrCreateExpertId(services, contact);

    expect((await getTokenPayload(await sendCode())).uid).toBe(expertId);
  });

  it('accepts a code once', async () => {
    const code = await sendCode();
    await getTokenPayload(code);

    await expect(getTokenPayload(code)).rejects.toMatchObject({ errorCode: 'codeExpired' });
  });

  it('refuses a code after ten minutes', async () => {
    const code = await sendCode();
    services.clock.advanceTime(10 * MINUTE_MS);

    await expect(getTokenPayload(code)).rejects.toMatchObject({ errorCode: 'codeExpired' });
  });

  it('reports the remaining attempts after a wrong code', async () => {
    await sendCode();

    expect(await enterWrongCodes(1)).toMatchObject({
      errorCode: 'codeIncorrect',
      parameters: { remainingAttemptCount: 4 },
    });
  });

  it('refuses the right code after five wrong attempts', async () => {
    const code = await sendCode();
    await enterWrongCodes(5);

    await expect(getTokenPayload(code)).rejects.toMatchObject({
      errorCode: 'contactLocked',
      parameters: { retryAfterMinutes: 15 },
    });
  });

  it('keeps the attempt count across a resend', async () => {
    await sendCode();
    await enterWrongCodes(4);
    services.clock.advanceTime(MINUTE_MS);
    await sendCode();

    expect(await enterWrongCodes(1)).toMatchObject({ errorCode: 'contactLocked' });
  });

  it('ends the lock after 15 minutes', async () => {
    await sendCode();
    await enterWrongCodes(5);
    services.clock.advanceTime(15 * MINUTE_MS);

    expect((await getTokenPayload(await sendCode())).claims).toEqual({ role: 'expert' });
  });

  it.each(['student', 'reviewer'])('returns no token for an account with the %s role', async (role) => {
    const uid = await getOrCreateExpertId(services, contact);
    await services.auth.createUser({ uid });
    await services.auth.setCustomUserClaims(uid, { role });

    await expect(getTokenPayload(await sendCode())).rejects.toMatchObject({ errorCode: 'forbidden' });
  });
});
