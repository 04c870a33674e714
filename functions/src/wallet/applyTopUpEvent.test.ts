import { beforeEach, describe, expect, it } from 'vitest';
import { createSubmittedExpert, createVerifiedExpert, getBalanceTzs } from '../../../test/support/experts';
import { deliverPaymentEvent } from '../../../test/support/paymentEvents';
import { createTestServices, getDocument, listDocuments } from '../../../test/support/testServices';
import { buildTopUpEvent, topUpWallet } from '../../../test/support/wallet';
import { deleteAccount } from '../accounts/deleteAccount';
import { reviewExpert } from '../profiles/reviewExpert';

let services;

beforeEach(() => {
  services = createTestServices();
});

describe('a top-up for a verified expert', () => {
  let event;

  beforeEach(async () => {
    event = buildTopUpEvent(await createVerifiedExpert(services), 20_000);
    await deliverPaymentEvent(services, event);
  });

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

describe('a top-up for an expert who was never verified', () => {
  it('is refused with status 409', async () => {
    const expertId = await createSubmittedExpert(services);

    expect(await topUpWallet(services, expertId, 20_000)).toEqual({
      status: 409,
      result: 'expertNeverVerified',
    });
  });

  it('leaves the account deletable', async () => {
    const expertId = await createSubmittedExpert(services);
    await topUpWallet(services, expertId, 20_000);

    await deleteAccount(services, expertId, { expectedForfeitedTzs: 0 });

    expect(await getDocument(services, `experts/${expertId}`)).toBeNull();
  });
});

it('credits a top-up for an expert who was verified and then rejected', async () => {
  const expertId = await createVerifiedExpert(services);
  await reviewExpert(services, 'reviewer', {
    expertId,
    profileRevision: 1,
    decision: 'rejected',
    note: 'Expired',
  });

  await topUpWallet(services, expertId, 20_000);

  expect(await getBalanceTzs(services, expertId)).toBe(20_000);
});
