import { expect, it } from 'vitest';
import { createGroupFixture } from '../support/groups';
import { listDocuments } from '../support/testServices';

it('leaves one request, and nobody else charged, when ten students race for the last seat', async () => {
  const fixture = await createGroupFixture({ memberCap: 2 });
  const member = await fixture.addMember();

  await Promise.allSettled(Array.from({ length: 10 }, () => fixture.requestToJoin()));
  // A settlement that exhausted its transaction attempts stays pending until the next deadline run.
  await fixture.processDeadlinesAt('2027-01-04T10:05:00+03:00');

  const requests = (await listDocuments(fixture.services, 'memberships')).filter(
    ({ state }) => state === 'requested',
  );
  const refunds = fixture.getGatewayRecords('refund');
  const retainedPaymentIds = fixture
    .getGatewayRecords('credit')
    .map(({ transferId }) => transferId)
    .filter((paymentId) => !refunds.some(({ transferId }) => transferId === `${paymentId}_r5000`));
  expect(requests).toHaveLength(1);
  expect(retainedPaymentIds).toEqual([member.paymentId, requests[0].paymentId]);
  expect(await fixture.getBalanceTzs()).toBe(8_500);
});
