import { beforeEach, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../../../test/support/groups';
import { respondToMemberships } from './respondToMemberships';

const RESPONSE_DEADLINE = '2027-01-06T10:00:00+03:00';
let fixture;
let studentId;

beforeEach(async () => {
  fixture = await createGroupFixture();
  ({ studentId } = await fixture.requestToJoin());
});

describe('accepting', () => {
  it('starts the month at acceptance', async () => {
    fixture.services.clock.setNow('2027-01-05T23:30:00+03:00');

    await fixture.answerRequests('accept', [studentId]);

    expect(await fixture.getMembership(studentId)).toMatchObject({
      state: 'active',
      paidUntil: new Date('2027-02-05T00:00:00+03:00'),
      accessEndsAt: new Date('2027-02-06T00:00:00+03:00'),
    });
  });

  it('counts each member of a repeated bulk answer once', async () => {
    const studentIds = [studentId, (await fixture.requestToJoin()).studentId];
    await fixture.answerRequests('accept', studentIds);

    expect(await fixture.answerRequests('accept', studentIds)).toEqual({ skippedStudentIds: [] });
    expect(await fixture.getGroup()).toMatchObject({
      activeMemberCount: 2,
      requestCount: 0,
      renewingNetTzs: 8_500,
    });
  });

  it('skips an expired request and accepts the others', async () => {
    fixture.services.clock.setNow(RESPONSE_DEADLINE);
    const laterRequest = await fixture.requestToJoin();

    const response = await fixture.answerRequests('accept', [studentId, laterRequest.studentId]);

    expect(response).toEqual({ skippedStudentIds: [studentId] });
    expect((await fixture.getGroup()).activeMemberCount).toBe(1);
  });

  it('refuses another expert', async () => {
    const request = { groupId: fixture.groupId, studentIds: [studentId], decision: 'accept' };

    await expect(respondToMemberships(fixture.services, 'other', request)).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});

describe('rejecting', () => {
  it('sets removed with the reason', async () => {
    await fixture.answerRequests('reject', [studentId]);

    expect(await fixture.getMembership(studentId)).toMatchObject({
      state: 'removed',
      endReason: 'requestRejected',
    });
  });

  it('refunds each request of a repeated bulk answer once', async () => {
    const studentIds = [studentId, (await fixture.requestToJoin()).studentId];

    await fixture.answerRequests('reject', studentIds);
    await fixture.answerRequests('reject', studentIds);

    expect(fixture.getGatewayRecords('refund')).toMatchObject([{ amountTzs: 5_000 }, { amountTzs: 5_000 }]);
    expect(await fixture.getBalanceTzs()).toBe(0);
  });

  it('skips a request that was accepted', async () => {
    await fixture.answerRequests('accept', [studentId]);

    expect(await fixture.answerRequests('reject', [studentId])).toEqual({ skippedStudentIds: [studentId] });
    expect(await fixture.getBalanceTzs()).toBe(4_250);
  });
});

describe('an unanswered request', () => {
  it('stays open until the deadline', async () => {
    await fixture.processDeadlinesAt('2027-01-06T09:59:59+03:00');

    expect((await fixture.getMembership(studentId)).state).toBe('requested');
  });

  it('is refunded in full after 48 hours', async () => {
    await fixture.processDeadlinesAt(RESPONSE_DEADLINE);

    expect(await fixture.getMembership(studentId)).toMatchObject({
      state: 'removed',
      endReason: 'requestExpired',
    });
    expect(fixture.getGatewayRecords('refund')).toMatchObject([{ amountTzs: 5_000 }]);
  });
});
