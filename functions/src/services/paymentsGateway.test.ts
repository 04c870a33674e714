import * as logger from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';
import { startHttpServer } from '../../../test/support/httpServer';
import { createHttpPaymentsGateway } from './paymentsGateway';
import { calculateSignature } from './signedHttp';

vi.mock('firebase-functions/logger');

const CREDIT = { transferId: 'pay_1', studentId: 'student', expertId: 'expert', amountTzs: 5_000 };
const REFUND = { ...CREDIT, transferId: 'pay_1_r5000', paymentId: 'pay_1' };
const PAYOUT = { transferId: 'out_1', expertId: 'expert', amountTzs: 19_300, destinationToken: 'token' };
const DESTINATION = { expertId: 'expert', kind: 'card', network: null, accountNumber: '4111111111111111' };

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

describe.each([
  ['credit', '/credits', CREDIT],
  ['refund', '/refunds', REFUND],
  ['payout', '/payouts', PAYOUT],
])('%s', (methodName, path, request) => {
  it(`posts the signed request to ${path}`, async () => {
    const { gateway, requests } = await startPaymentService(createResponder(200, '{"state":"completed"}'));

    await gateway[methodName](request);

    const body = JSON.stringify(request);
    const expectedSignature = calculateSignature('secret', requests[0].headers['x-gwiji-timestamp'], body);
    expect(requests).toMatchObject([{ path, body, headers: { 'x-gwiji-signature': expectedSignature } }]);
  });

  it('returns an explicit failure with its reason', async () => {
    const { gateway } = await startPaymentService(
      createResponder(200, '{"state":"failed","failureReason":"insufficientFunds"}'),
    );

    expect(await gateway[methodName](request)).toEqual({
      state: 'failed',
      failureReason: 'insufficientFunds',
    });
  });

  it('returns a failure whose reason is too long to store', async () => {
    const body = JSON.stringify({ state: 'failed', failureReason: 'x'.repeat(5_000) });
    const { gateway } = await startPaymentService(createResponder(200, body));

    expect(await gateway[methodName](request)).toEqual({
      state: 'failed',
      failureReason: `${'x'.repeat(199)}…`,
    });
  });

  it.each([
    [500, '{"state":"failed"}'],
    [503, ''],
    [200, '<html>'],
    [200, 'null'],
    [200, '{"state":"unknown"}'],
  ])('treats status %i with body "%s" as pending', async (status, body) => {
    const { gateway } = await startPaymentService(createResponder(status, body));

    expect(await gateway[methodName](request)).toEqual({ state: 'pending' });
  });

  it('treats a timeout as pending', async () => {
    const { gateway } = await startPaymentService(() => {}, 50);

    expect(await gateway[methodName](request)).toEqual({ state: 'pending' });
  });
});

describe('registerDestination', () => {
  it('returns the token and the holder', async () => {
    const result = { state: 'registered', token: 'token', holderName: 'AMINA MWAKYUSA' };
    const { gateway } = await startPaymentService(createResponder(200, JSON.stringify(result)));

    expect(await gateway.registerDestination(DESTINATION)).toEqual(result);
  });

  it.each([
    [500, '{"state":"notFound"}'],
    [200, '<html>'],
    [200, '{"state":"registered","token":"token","holderName":" "}'],
  ])('treats status %i with body %s as unavailable', async (status, body) => {
    const { gateway } = await startPaymentService(createResponder(status, body));

    expect(await gateway.registerDestination(DESTINATION)).toEqual({ state: 'unavailable' });
  });

  it('does not log an account number that a malformed answer repeats', async () => {
    const { gateway } = await startPaymentService(createResponder(200, `<${DESTINATION.accountNumber}>`));

    await gateway.registerDestination(DESTINATION);

    expect(logger.warn.mock.lastCall[1]).toEqual({ cause: 'The response body is not JSON.' });
  });
});
