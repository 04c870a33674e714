import { once } from 'node:events';
import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { requestCode } from '../../functions/src/auth/requestCode';
import { getOrCreateExpertId } from '../../functions/src/auth/signInContacts';
import { verifyCode } from '../../functions/src/auth/verifyCode';
import { createSmtpEmailSender } from '../../functions/src/services/emailSender';
import { createHttpPaymentsGateway } from '../../functions/src/services/paymentsGateway';
import { sendDestinationNotice } from '../../functions/src/wallet/destinationNotice';
import { createVerifiedExpert } from '../support/experts';
import { startHttpServer } from '../support/httpServer';
import { createTestServices } from '../support/testServices';
import { createPayoutMethod, MPESA_ACCOUNT } from '../support/wallet';

vi.mock('firebase-functions/logger');

const PHONE = { kind: 'phone', address: '+255713000111' };
const EMAIL = { kind: 'email', address: 'zuhura@example.com' };

/** A sender whose error quotes the recipient and the text. */
const echoingSender = { send: (message) => Promise.reject(new Error(JSON.stringify(message))) };

const listLogEntries = () =>
  ['debug', 'log', 'info', 'warn', 'error'].flatMap((level) => logger[level].mock.calls);
const sendCode = (services, contact) => requestCode(services, { contact, locale: 'en' }, '192.0.2.1');

function expectOneEntryWithout(pattern) {
  expect(listLogEntries()).toHaveLength(1);
  expect(inspect(listLogEntries(), { depth: null })).not.toMatch(pattern);
}

async function createRefusedEmailSender() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_recipient, _session, respond) => respond(new Error('Mailbox ZUHURA is unknown')),
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const settings = { SMTP_URL: `smtp://127.0.0.1:${server.address().port}`, EMAIL_FROM: 'a@gwiji.example' };
  return createSmtpEmailSender((name) => settings[name]);
}

beforeEach(() => vi.clearAllMocks());

describe('logs', () => {
  it('stay empty during a sign-in', async () => {
    const services = createTestServices();
    await sendCode(services, PHONE);

    await verifyCode(services, { contact: PHONE, code: services.smsSender.messages[0].text.slice(0, 6) });

    expect(listLogEntries()).toEqual([]);
  });

  it('hold neither the code nor the number of a failed SMS', async () => {
    const services = { ...createTestServices(), smsSender: echoingSender };

    await expect(sendCode(services, PHONE)).rejects.toMatchObject({ errorCode: 'codeDeliveryFailed' });

    expectOneEntryWithout(/\d{6}/);
  });

  it('hold only the status of an SMTP refusal', async () => {
    const services = { ...createTestServices(), emailSender: await createRefusedEmailSender() };

    await expect(sendCode(services, EMAIL)).rejects.toMatchObject({ errorCode: 'codeDeliveryFailed' });

    expect(listLogEntries()).toEqual([
      [
        'Sign-in code delivery failed.',
        { contactKind: 'email', cause: 'Error: The email sender failed: SMTP status 550.' },
      ],
    ]);
  });

  it('do not hold the contact of a failed payout method notice', async () => {
    const services = { ...createTestServices(), smsSender: echoingSender };

    await sendDestinationNotice(services, await getOrCreateExpertId(services, PHONE), MPESA_ACCOUNT);

    expectOneEntryWithout(/713000111/);
  });

  it.each([
    ['an error page', 500, `Unknown account ${MPESA_ACCOUNT.accountNumber}`],
    ['plain text', 200, MPESA_ACCOUNT.accountNumber],
    ['unexpected JSON', 200, JSON.stringify({ state: MPESA_ACCOUNT.accountNumber })],
  ])('do not hold an account number that the payment service repeats in %s', async (_name, status, body) => {
    const { url } = await startHttpServer((_request, response) => response.writeHead(status).end(body));
    const paymentsGateway = createHttpPaymentsGateway(
      (name) => ({ PAYMENTS_URL: url, PAYMENTS_SECRET: 'secret' })[name],
    );
    const services = { ...createTestServices(), paymentsGateway };

    await expect(createPayoutMethod(services, await createVerifiedExpert(services))).rejects.toMatchObject({
      errorCode: 'destinationLookupFailed',
    });

    expectOneEntryWithout(/754123456/);
  });
});
