import { beforeEach, describe, expect, it } from 'vitest';
import { buildProfileRequest } from '../../../test/support/experts';
import { createGroupFixture, GROUP_DETAILS } from '../../../test/support/groups';
import { settleAtGateway } from '../../../test/support/paymentEvents';
import { reviewExpert } from '../profiles/reviewExpert';
import { submitProfile } from '../profiles/submitProfile';
import { archiveGroup } from './archiveGroup';
import { cancelRenewal } from './cancelRenewal';
import { removeMember } from './removeMember';
import { updateGroup } from './updateGroup';

const RENEWAL_DAY = '2027-02-04T00:00:00+03:00';
const END_OF_ACCESS = '2027-02-05T00:00:00+03:00';
const RENEWED = {
  state: 'active',
  renewalState: 'scheduled',
  paidUntil: new Date('2027-03-04T00:00:00+03:00'),
};

let fixture;
let services;
let expertId;
let groupId;
let studentId;
let membershipId;

beforeEach(async () => {
  fixture = await createGroupFixture({ memberCap: 2 });
  ({ services, expertId, groupId } = fixture);
  ({ studentId, membershipId } = await fixture.addMember());
});

const getMembership = () => fixture.getMembership(studentId);
const getRenewalCharges = () => fixture.getGatewayRecords('credit').slice(1);
const updateExpert = (fields) => services.firestore.doc(`experts/${expertId}`).update(fields);

const rejectExpert = () =>
  reviewExpert(services, 'reviewer', {
    expertId,
    profileRevision: 1,
    decision: 'rejected',
    note: 'Expired licence',
  });
const resubmitProfile = () => submitProfile(services, expertId, buildProfileRequest(services, expertId));

/** Returns the id of the renewal's transfer. */
async function attemptRenewal(outcome) {
  services.paymentsGateway.queueOutcome(expertId, outcome);
  await fixture.processDeadlinesAt(RENEWAL_DAY);
  return getRenewalCharges()[0].transferId;
}

const RENEWAL_STOPS = Object.entries({
  removal: () => removeMember(services, expertId, { membershipId }),
  cancellation: () => cancelRenewal(services, studentId, { groupId }),
  archiving: () => archiveGroup(services, expertId, { groupId }),
  'rejection of the expert': rejectExpert,
  'a rejection and a new submission': () => rejectExpert().then(resubmitProfile),
});

describe('a renewal', () => {
  it('is not charged before the paidUntil day', async () => {
    await fixture.processDeadlinesAt('2027-02-03T23:59:59+03:00');

    expect(getRenewalCharges()).toEqual([]);
  });

  it('adds a month', async () => {
    await fixture.processDeadlinesAt(RENEWAL_DAY);

    expect(await getMembership()).toMatchObject(RENEWED);
  });

  it('credits the wallet', async () => {
    await fixture.processDeadlinesAt(RENEWAL_DAY);

    expect(await fixture.getBalanceTzs()).toBe(8_500);
  });

  it('is charged once when the deadline handler runs twice', async () => {
    await fixture.processDeadlinesAt(RENEWAL_DAY);
    await fixture.processDeadlinesAt(RENEWAL_DAY);

    expect(getRenewalCharges()).toHaveLength(1);
  });

  it('is charged once when three deadline handlers run concurrently', async () => {
    await Promise.all([1, 2, 3].map(() => fixture.processDeadlinesAt(RENEWAL_DAY)));
    // A settlement that exhausted its transaction attempts stays pending until the next deadline run.
    await fixture.processDeadlinesAt('2027-02-04T00:05:00+03:00');

    expect(getRenewalCharges()).toHaveLength(1);
    expect(await fixture.getBalanceTzs()).toBe(8_500);
  });

  it('is charged again in the next period', async () => {
    await fixture.processDeadlinesAt(RENEWAL_DAY);
    await fixture.processDeadlinesAt('2027-03-04T00:00:00+03:00');

    expect(getRenewalCharges()).toHaveLength(2);
  });

  it('is still charged when the deadline handler runs a day late', async () => {
    await fixture.processDeadlinesAt(END_OF_ACCESS);

    expect(await getMembership()).toMatchObject(RENEWED);
  });

  it('is not charged for a month that has already ended', async () => {
    await fixture.processDeadlinesAt('2027-03-05T00:00:00+03:00');

    expect(getRenewalCharges()).toEqual([]);
    expect((await getMembership()).state).toBe('lapsed');
  });

  it('keeps the price at which the member joined', async () => {
    await updateGroup(services, expertId, { groupId, details: { ...GROUP_DETAILS, monthlyPriceTzs: 9_000 } });

    await fixture.processDeadlinesAt(RENEWAL_DAY);

    expect(getRenewalCharges()).toMatchObject([{ amountTzs: 5_000 }]);
  });

  it.each([{ bookingsPaused: true }, { status: 'submitted' }])(
    'is charged for an expert with %j',
    async (fields) => {
      await updateExpert(fields);

      await fixture.processDeadlinesAt(RENEWAL_DAY);

      expect(await getMembership()).toMatchObject(RENEWED);
    },
  );

  it('is charged for an expert who was approved again after a rejection', async () => {
    await rejectExpert();
    await resubmitProfile();
    await reviewExpert(services, 'reviewer', { expertId, profileRevision: 2, decision: 'verified' });

    await fixture.processDeadlinesAt(RENEWAL_DAY);

    expect(await getMembership()).toMatchObject(RENEWED);
  });

  it.each(RENEWAL_STOPS)('is not charged after %s', async (_name, stopRenewal) => {
    await stopRenewal();

    await fixture.processDeadlinesAt(END_OF_ACCESS);

    expect(getRenewalCharges()).toEqual([]);
    expect(await fixture.getGroup()).toMatchObject({ activeMemberCount: 0, renewingNetTzs: 0 });
  });

  it.each(RENEWAL_STOPS)('is refunded when it completes after %s', async (_name, stopRenewal) => {
    const transferId = await attemptRenewal('pending');
    await stopRenewal();

    await settleAtGateway(services, transferId, 'completed');

    expect(fixture.getGatewayRecords('refund')).toMatchObject([{ amountTzs: 5_000 }]);
    expect(await fixture.getBalanceTzs()).toBe(4_250);
  });
});

describe('lapsing', () => {
  it('waits for the end of the paidUntil day after a failed renewal', async () => {
    await attemptRenewal('failed');

    await fixture.processDeadlinesAt('2027-02-04T23:59:59+03:00');

    expect(await getMembership()).toMatchObject({ state: 'active', renewalState: 'failed' });
  });

  it('follows a failed renewal without a second charge', async () => {
    await attemptRenewal('failed');

    await fixture.processDeadlinesAt(END_OF_ACCESS);

    expect((await getMembership()).state).toBe('lapsed');
    expect(getRenewalCharges()).toHaveLength(1);
  });

  it('is reversed by a renewal that completes late', async () => {
    const transferId = await attemptRenewal('pending');
    await fixture.processDeadlinesAt(END_OF_ACCESS);

    await settleAtGateway(services, transferId, 'completed');

    expect(await getMembership()).toMatchObject(RENEWED);
    expect(await fixture.getGroup()).toMatchObject({ activeMemberCount: 1, renewingNetTzs: 4_250 });
  });

  it('stands, and the late renewal is refunded, when the group has filled', async () => {
    const transferId = await attemptRenewal('pending');
    await fixture.processDeadlinesAt(END_OF_ACCESS);
    await fixture.addMember();
    await fixture.addMember();

    await settleAtGateway(services, transferId, 'completed');

    expect((await getMembership()).state).toBe('lapsed');
    expect(fixture.getGatewayRecords('refund')).toMatchObject([{ amountTzs: 5_000 }]);
  });
});

describe('cancelRenewal', () => {
  it("refuses a groupId that forms another student's membership id", async () => {
    await services.firestore.doc('students/udsm_42').set({ displayName: 'Juma Ali', photoUrl: null });
    await fixture.requestToJoin('udsm_42');
    await fixture.answerRequests('accept', ['udsm_42']);

    await expect(cancelRenewal(services, '42', { groupId: `${groupId}_udsm` })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});

describe('removeMember', () => {
  it('frees the seat once when repeated', async () => {
    await removeMember(services, expertId, { membershipId });
    await removeMember(services, expertId, { membershipId });

    expect((await fixture.getGroup()).activeMemberCount).toBe(0);
  });

  it('refunds nothing', async () => {
    await removeMember(services, expertId, { membershipId });

    expect(await fixture.getBalanceTzs()).toBe(4_250);
  });

  it('refuses a join request, which needs a refund instead', async () => {
    const request = await fixture.requestToJoin();

    await expect(removeMember(services, expertId, request)).rejects.toMatchObject({
      errorCode: 'membershipNotActive',
    });
  });

  it('refuses another expert', async () => {
    await expect(removeMember(services, 'other', { membershipId })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});
