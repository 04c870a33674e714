import { SECOND_MS } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createVerifiedExpert, getBalanceTzs } from '../../../test/support/experts';
import { deliverPaymentEvent } from '../../../test/support/paymentEvents';
import { createPaidQuestion } from '../../../test/support/questions';
import { createTestServices } from '../../../test/support/testServices';
import { retryDueTransfers } from './retryDueTransfers';

let services;
let gateway;
let expertId;

beforeEach(async () => {
  services = createTestServices();
  gateway = services.paymentsGateway;
  expertId = await createVerifiedExpert(services);
});

async function retryAfterDelay(delayMs) {
  services.clock.advanceTime(delayMs);
  await retryDueTransfers(services);
}

describe('retryDueTransfers', () => {
  it('is not delayed by a repeated pending callback', async () => {
    gateway.queueOutcome(expertId, 'timeoutAfterSuccess');
    const { paymentId } = await createPaidQuestion(services, expertId);
    services.clock.advanceTime(50 * SECOND_MS);
    await deliverPaymentEvent(services, {
      type: 'transfer',
      transferId: paymentId,
      state: 'pending',
      amountTzs: 5_000,
    });

    await retryAfterDelay(10 * SECOND_MS);

    expect(await getBalanceTzs(services, expertId)).toBe(4_250);
  });
});
