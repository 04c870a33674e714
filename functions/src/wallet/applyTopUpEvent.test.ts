import { beforeEach, describe, expect, it } from 'vitest';
import { createDraftExpert, getBalanceTzs } from '../../../test/support/experts';
import { deliverPaymentEvent } from '../../../test/support/paymentEvents';
import { createTestServices, listDocuments } from '../../../test/support/testServices';
import { buildTopUpEvent } from '../../../test/support/wallet';

let services;
let event;

beforeEach(async () => {
  services = createTestServices();
  event = buildTopUpEvent(await createDraftExpert(services), 20_000);
  await deliverPaymentEvent(services, event);
});

describe('a top-up event', () => {
  it('writes one completed row without a fee', async () => {
    expect(await listDocuments(services, 'walletTxns')).toMatchObject([
      { type: 'topUp', amountTzs: 20_000, state: 'completed' },
    ]);
  });

  it('is not counted as earnings', async () => {
    expect(await listDocuments(services, 'earningsTotals')).toEqual([]);
  });

  it.each([
    [{}, 200],
    [{ amountTzs: 30_000 }, 409],
    [{ topUpId: 'second', expertId: 'unknown' }, 404],
    [{ topUpId: 'second', amountTzs: -1 }, 400],
  ])('repeated with %j gets status %i and changes nothing', async (overrides, status) => {
    expect(await deliverPaymentEvent(services, { ...event, ...overrides })).toMatchObject({ status });
    expect(await getBalanceTzs(services, event.expertId)).toBe(20_000);
  });
});
