import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../../../test/support/groups';
import { settleAtGateway } from '../../../test/support/paymentEvents';
import { listDocuments } from '../../../test/support/testServices';
import { archiveGroup } from './archiveGroup';
import { cancelRenewal } from './cancelRenewal';
import { removeMember } from './removeMember';

let fixture;
let services;
let expertId;
let groupId;

beforeEach(async () => {
  fixture = await createGroupFixture({ memberCap: 2 });
  ({ services, expertId, groupId } = fixture);
});

async function expectRefusalWithoutCharge(errorCode, studentId, requestOverrides) {
  const chargeCount = fixture.getGatewayRecords('credit').length;
  await expect(fixture.requestToJoin(studentId, requestOverrides)).rejects.toMatchObject({ errorCode });
  expect(fixture.getGatewayRecords('credit')).toHaveLength(chargeCount);
}

describe('requestMembership', () => {
  it('credits 4,250 for a 5,000 request', async () => {
    await fixture.requestToJoin();

    expect(await listDocuments(services, 'walletTxns')).toMatchObject([
      { type: 'payment', source: 'group', refId: groupId, amountTzs: 4_250 },
    ]);
  });

  it('gives the expert 48 hours to answer', async () => {
    const { studentId } = await fixture.requestToJoin();

    expect(await fixture.getMembership(studentId)).toMatchObject({
      state: 'requested',
      responseDeadlineAt: new Date('2027-01-06T10:00:00+03:00'),
    });
  });

  it('charges once for a repeated requestId', async () => {
    const requestId = randomUUID();
    const { studentId } = await fixture.requestToJoin(null, { requestId });

    expect((await fixture.requestToJoin(studentId, { requestId })).state).toBe('completed');
    expect(fixture.getGatewayRecords('credit')).toHaveLength(1);
  });

  it('takes no seat when the payment fails', async () => {
    services.paymentsGateway.queueOutcome(expertId, 'failed');

    await fixture.requestToJoin();

    expect((await fixture.getGroup()).requestCount).toBe(0);
  });

  it('refunds a payment that completes after the group has filled', async () => {
    services.paymentsGateway.queueOutcome(expertId, 'pending');
    const { studentId, paymentId } = await fixture.requestToJoin();
    await fixture.requestToJoin();
    await fixture.requestToJoin();

    await settleAtGateway(services, paymentId, 'completed');

    expect(await fixture.getMembership(studentId)).toBeNull();
    expect(fixture.getGatewayRecords('refund')).toMatchObject([{ amountTzs: 5_000 }]);
    expect(await fixture.getBalanceTzs()).toBe(8_500);
  });

  it('counts members and requests against the cap', async () => {
    await fixture.addMember();
    await fixture.requestToJoin();

    await expectRefusalWithoutCharge('groupFull');
  });

  it('refuses a request while bookings are paused', async () => {
    await services.firestore.doc(`experts/${expertId}`).update({ bookingsPaused: true });

    await expectRefusalWithoutCharge('bookingsPaused');
  });

  it('refuses a price that differs from the current one', async () => {
    await expectRefusalWithoutCharge('priceChanged', null, { expectedPriceTzs: 4_000 });
  });

  it('refuses an archived group', async () => {
    await archiveGroup(services, expertId, { groupId });

    await expectRefusalWithoutCharge('groupArchived');
  });

  it.each(['requestToJoin', 'addMember'])('refuses a second request after %s', async (operationName) => {
    const { studentId } = await fixture[operationName]();

    await expectRefusalWithoutCharge('membershipExists', studentId);
  });

  it('refuses a member whom the expert removed', async () => {
    const { studentId, membershipId } = await fixture.addMember();
    await removeMember(services, expertId, { membershipId });

    await expectRefusalWithoutCharge('membershipRevoked', studentId);
  });

  it('lets a rejected student ask again', async () => {
    const { studentId } = await fixture.requestToJoin();
    await fixture.answerRequests('reject', [studentId]);

    await fixture.requestToJoin(studentId);

    expect(await fixture.getMembership(studentId)).toMatchObject({ state: 'requested', endReason: null });
  });

  it('lets a student whose paid time has ended ask again before the deadline handler runs', async () => {
    const { studentId } = await fixture.addMember();
    await cancelRenewal(services, studentId, { groupId });
    services.clock.setNow('2027-02-05T00:00:00+03:00');

    await fixture.requestToJoin(studentId);

    expect(await fixture.getGroup()).toMatchObject({ activeMemberCount: 0, requestCount: 1 });
  });
});
