import { describe, expect, it } from 'vitest';
import { startHttpServer } from '../../../test/support/httpServer';
import { createHttpPaymentsGateway } from './paymentsGateway';
import { calculateSignature } from './signedHttp';

const CREDIT = { transferId: 'pay_1', studentId: 'student', expertId: 'expert', amountTzs: 5_000 };

async function startPaymentService(handleRequest, timeoutMs) {
  const { url, requests } = await startHttpServer(handleRequest);
  return {
    requests,
    gateway: createHttpPaymentsGateway(
      (name) => ({ PAYMENTS_URL: url, PAYMENTS_SECRET: 'secret' })[name],
      timeoutMs,
    ),
  };
}

const createResponder = (status, body) => (_request, response) => response.writeHead(status).end(body);

describe('createHttpPaymentsGateway', () => {
  it('posts a signed credit', async () => {
    const { gateway, requests } = await startPaymentService(createResponder(200, '{"state":"completed"}'));

    await gateway.credit(CREDIT);

    const expectedSignature = calculateSignature(
      'secret',
      requests[0].headers['x-gwiji-timestamp'],
      JSON.stringify(CREDIT),
    );
    expect(requests).toMatchObject([
      { path: '/credits', headers: { 'x-gwiji-signature': expectedSignature } },
    ]);
  });

  it('returns an explicit failure with its reason', async () => {
    const { gateway } = await startPaymentService(
      createResponder(200, '{"state":"failed","failureReason":"insufficientFunds"}'),
    );

    expect(await gateway.credit(CREDIT)).toEqual({ state: 'failed', failureReason: 'insufficientFunds' });
  });

  it.each([
    [500, '{"state":"failed"}'],
    [200, '<html>'],
    [200, '{"state":"unknown"}'],
  ])('treats status %i with body %s as pending', async (status, body) => {
    const { gateway } = await startPaymentService(createResponder(status, body));

    expect(await gateway.credit(CREDIT)).toEqual({ state: 'pending' });
  });

  it('treats a timeout as pending', async () => {
    const { gateway } = await startPaymentService(() => {}, 50);

    expect(await gateway.credit(CREDIT)).toEqual({ state: 'pending' });
  });
});
