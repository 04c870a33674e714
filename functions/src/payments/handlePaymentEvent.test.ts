import { MINUTE_MS } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createVerifiedExpert, getBalanceTzs } from '../../../test/support/experts';
import { settleAtGateway, signPaymentEvent } from '../../../test/support/paymentEvents';
import { createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, getDocument, listDocuments } from '../../../test/support/testServices';
import { handlePaymentEvent } from './handlePaymentEvent';

let services;
let expertId;
let paymentId;
let event;

beforeEach(async () => {
  services = createTestServices();
  expertId = await createVerifiedExpert(services);
  services.paymentsGateway.queueOutcome(expertId, 'pending');
  ({ paymentId } = await createPaidQuestion(services, expertId));
  event = { type: 'transfer', transferId: paymentId, state: 'completed', amountTzs: 5_000 };
});

async function deliverEvent(message) {
  const { status } = await handlePaymentEvent(services, message);
  return { status, balanceTzs: await getBalanceTzs(services, expertId) };
}

describe('handlePaymentEvent', () => {
  it('credits a pending payment', async () => {
    expect(await deliverEvent(signPaymentEvent(services, event))).toEqual({ status: 200, balanceTzs: 4_250 });
  });

  it('credits ten concurrent copies once', async () => {
    const message = signPaymentEvent(services, event);

    await Promise.allSettled(Array.from({ length: 10 }, () => handlePaymentEvent(services, message)));
    // The payment service repeats an event that exhausted its transaction attempts.
    await handlePaymentEvent(services, message);

    expect(await getBalanceTzs(services, expertId)).toBe(4_250);
  });

  it('ignores an unsigned event', async () => {
    expect(await deliverEvent({ ...signPaymentEvent(services, event), signature: undefined })).toEqual({
      status: 401,
      balanceTzs: 0,
    });
  });

  it('ignores an event whose body changed after signing', async () => {
    const message = {
      ...signPaymentEvent(services, { ...event, state: 'failed' }),
      rawBody: JSON.stringify(event),
    };

    expect(await deliverEvent(message)).toEqual({ status: 401, balanceTzs: 0 });
  });

  it('ignores an event signed six minutes ago', async () => {
    const message = signPaymentEvent(services, event);
    services.clock.advanceTime(6 * MINUTE_MS);

    expect(await deliverEvent(message)).toEqual({ status: 401, balanceTzs: 0 });
  });

  it.each([
    [{ amountTzs: 500 }, 409],
    [{ transferId: 'unknown' }, 404],
    [{ state: 'done' }, 400],
  ])('ignores an event with %j', async (overrides, status) => {
    expect(await deliverEvent(signPaymentEvent(services, { ...event, ...overrides }))).toEqual({
      status,
      balanceTzs: 0,
    });
  });

  it('records a completion that follows a failure', async () => {
    await settleAtGateway(services, paymentId, 'failed');

    await settleAtGateway(services, paymentId, 'completed');

    expect(await getBalanceTzs(services, expertId)).toBe(4_250);
  });

  it('ignores a delayed failure of a payment that has since completed at the gateway', async () => {
    services.paymentsGateway.settleTransfer(paymentId, 'completed');

    expect(await deliverEvent(signPaymentEvent(services, { ...event, state: 'failed' }))).toEqual({
      status: 200,
      balanceTzs: 4_250,
    });
  });

  it('ignores a failure that follows a completion', async () => {
    await settleAtGateway(services, paymentId, 'completed');

    await settleAtGateway(services, paymentId, 'failed');

    expect((await getDocument(services, `paymentTransfers/${paymentId}`)).state).toBe('completed');
  });
});

describe('a late payment that can no longer be served', () => {
  beforeEach(async () => {
    await services.firestore.doc(`experts/${expertId}`).update({ bookingsPaused: true });
    await settleAtGateway(services, paymentId, 'completed');
  });

  it('is refunded in full', () => {
    expect(services.paymentsGateway.getRecords(expertId).at(-1)).toMatchObject({
      operation: 'refund',
      amountTzs: 5_000,
      state: 'completed',
    });
  });

  it('writes no wallet row', async () => {
    expect(await listDocuments(services, 'walletTxns')).toEqual([]);
  });
});
