import { Router } from 'express';
import type { FakePaymentsGateway } from '../../../test/fakes/paymentsGateway';
import { createSignedJsonParser } from './signedJson';

export function createPaymentRouter(gateway: FakePaymentsGateway): Router {
  return Router()
    .use(createSignedJsonParser('PAYMENTS_SECRET'))
    .post('/credits', async (request, response) => response.json(await gateway.credit(request.body)))
    .post('/refunds', async (request, response) => response.json(await gateway.refund(request.body)))
    .post('/payouts', async (request, response) => response.json(await gateway.payout(request.body)))
    .post('/destinations', async (request, response) =>
      response.json(await gateway.registerDestination(request.body)),
    );
}
