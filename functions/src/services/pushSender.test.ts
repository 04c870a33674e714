import { expect, it } from 'vitest';
import { startHttpServer } from '../../../test/support/httpServer';
import { createHttpPushSender } from './pushSender';
import { calculateSignature } from './signedHttp';

it('posts the request to PUSH_URL, signed with PUSH_SECRET', async () => {
  const { url, requests } = await startHttpServer((_request, response) => response.writeHead(202).end());
  const sender = createHttpPushSender((name) => ({ PUSH_URL: url, PUSH_SECRET: 'secret' })[name]);

  await sender.send({ token: 'token', platform: 'ios' });

  const body = '{"token":"token","platform":"ios"}';
  const expectedSignature = calculateSignature('secret', requests[0].headers['x-gwiji-timestamp'], body);
  expect(requests).toMatchObject([{ body, headers: { 'x-gwiji-signature': expectedSignature } }]);
});
