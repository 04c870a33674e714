import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpServer } from '../../../dev/simulator/routes/sentMessages';
import { startHttpServer } from '../../../test/support/httpServer';
import { createSmtpEmailSender } from './emailSender';
import { createHttpSmsSender } from './smsSender';

const SMS = { to: '+255754123456', text: '123456 is your Gwiji code.' };

async function startSmsRoute(status) {
  const { url, requests } = await startHttpServer((_request, response) => response.writeHead(status).end());
  return { requests, sender: createHttpSmsSender((name) => ({ SMS_URL: url, SMS_SECRET: 'secret' })[name]) };
}

describe('createHttpSmsSender', () => {
  it('posts the recipient and the text', async () => {
    const { sender, requests } = await startSmsRoute(202);

    await sender.send(SMS);

    expect(JSON.parse(requests[0].body)).toEqual(SMS);
  });

  it('signs the timestamp and the raw body', async () => {
    const { sender, requests } = await startSmsRoute(202);

    await sender.send(SMS);

    const [{ headers, body }] = requests;
    expect(headers['x-gwiji-signature']).toBe(
      createHmac('sha256', 'secret').update(`${headers['x-gwiji-timestamp']}.${body}`).digest('hex'),
    );
  });

  it('rejects when the route answers 503', async () => {
    const { sender } = await startSmsRoute(503);

    await expect(sender.send(SMS)).rejects.toThrow('status 503');
  });
});

describe('createSmtpEmailSender', () => {
  const EMAIL = { to: 'amina@example.com', subject: 'Code', text: '123456' };

  async function createSender(server, timeoutMs) {
    await once(server, 'listening');
    onTestFinished(() => void server.close());
    const settings = {
      SMTP_URL: `smtp://127.0.0.1:${server.address().port}`,
      EMAIL_FROM: 'codes@gwiji.example',
    };
    return createSmtpEmailSender((name) => settings[name], timeoutMs);
  }

  it('delivers the text to an SMTP server', async () => {
    const receivedMessages = [];
    const sender = await createSender(createSmtpServer(receivedMessages).listen(0, '127.0.0.1'));

    await sender.send(EMAIL);

    expect(receivedMessages).toMatchObject([{ to: 'amina@example.com', text: '123456' }]);
  });

  it('rejects when the server stops answering after its greeting', async () => {
    const server = createServer((socket) => socket.resume().write('220 ready\r\n'));
    const sender = await createSender(server.listen(0, '127.0.0.1'), 200);

    await expect(sender.send(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
