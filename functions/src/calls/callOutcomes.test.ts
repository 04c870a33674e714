import { HOUR_MS } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import {
  advanceLiveCall,
  createLiveCall,
  createRingingCall,
  createScheduledCall,
  getGatewayAmounts,
  getStoredCall,
} from '../../../test/support/calls';
import { processDeadlinesAfter } from '../../../test/support/deadlines';
import { getBalanceTzs } from '../../../test/support/experts';
import { endCall, recordHeartbeat } from './liveCall';
import { rejectCall } from './ringing';

/** Checks the call, the wallet and the gateway against one row of the outcome table. */
async function expectSettlement(booking, [outcome, state, billedSeconds, refundTzs, netTzs]) {
  expect(await getStoredCall(booking)).toMatchObject({ outcome, state, billedSeconds, refundTzs, netTzs });
  expect(await getBalanceTzs(booking.services, booking.expertId)).toBe(netTzs);
  expect(getGatewayAmounts(booking, 'refund')).toEqual(refundTzs > 0 ? [refundTzs] : []);
}

describe('a call of ten minutes at 1,000', () => {
  it('bills 600 seconds when the time runs out', async () => {
    const booking = await createLiveCall(600);

    await expectSettlement(booking, ['timeExpired', 'ended', 600, 0, 8_500]);
  });

  it('ends at the paid end time however late it is settled', async () => {
    const booking = await createLiveCall(590);

    await processDeadlinesAfter(booking.services, HOUR_MS);

    await expectSettlement(booking, ['timeExpired', 'ended', 600, 0, 8_500]);
    expect((await getStoredCall(booking)).serverEndAt).toEqual(new Date('2027-01-04T10:10:00+03:00'));
  });

  it('refunds five minutes when the expert ends at 4:10', async () => {
    const booking = await createLiveCall(250);

    await endCall(booking.services, booking.expertId, booking);

    await expectSettlement(booking, ['endedByExpert', 'ended', 250, 5_000, 4_250]);
  });

  it('refunds six minutes when the expert drops at 4:00', async () => {
    const booking = await createLiveCall(240);

    await advanceLiveCall(booking, 61, { senderIds: [booking.studentId] });

    await expectSettlement(booking, ['expertDisconnected', 'ended', 240, 6_000, 3_400]);
  });

  it('is settled by the scheduled handler when both apps vanish at 4:00', async () => {
    const booking = await createLiveCall(240);

    await processDeadlinesAfter(booking.services, HOUR_MS);

    await expectSettlement(booking, ['expertDisconnected', 'ended', 240, 6_000, 3_400]);
  });

  it('gives the same bill when the expert returns first after both dropped', async () => {
    const booking = await createLiveCall(240);
    const { services, expertId, callId } = booking;

    services.clock.advanceTime(90_000);
    await recordHeartbeat(services, expertId, { callId, isMediaConnected: true });

    await expectSettlement(booking, ['expertDisconnected', 'ended', 240, 6_000, 3_400]);
  });

  it('stays live after a gap of exactly 60 seconds', async () => {
    const booking = await createLiveCall(240);

    await processDeadlinesAfter(booking.services, 60_000);

    expect((await getStoredCall(booking)).state).toBe('live');
  });

  it('refunds nothing when the student ends at 4:00', async () => {
    const booking = await createLiveCall(240);

    await endCall(booking.services, booking.studentId, booking);

    await expectSettlement(booking, ['endedByStudent', 'ended', 240, 0, 8_500]);
  });

  it('refunds nothing when the student drops at 4:00', async () => {
    const booking = await createLiveCall(240);

    await advanceLiveCall(booking, 61, { senderIds: [booking.expertId] });

    await expectSettlement(booking, ['studentDisconnected', 'ended', 240, 0, 8_500]);
  });

  it.each(['expertId', 'studentId'])('refunds in full when %s ends it without media', async (partyField) => {
    const booking = await createLiveCall(40, { isMediaConnected: false });

    await endCall(booking.services, booking[partyField], booking);

    await expectSettlement(booking, ['mediaFailed', 'ended', 0, 10_000, 0]);
  });

  it('refunds in full when the time runs out without media', async () => {
    const booking = await createLiveCall(600, { isMediaConnected: false });

    await expectSettlement(booking, ['mediaFailed', 'ended', 0, 10_000, 0]);
  });

  it('refunds in full when the expert rejects the ring', async () => {
    const booking = await createRingingCall();

    await rejectCall(booking.services, booking.expertId, booking);

    await expectSettlement(booking, ['rejected', 'rejected', 0, 10_000, 0]);
  });

  it('refunds in full when the expert cancels the booking', async () => {
    const booking = await createScheduledCall();

    await rejectCall(booking.services, booking.expertId, booking);

    await expectSettlement(booking, ['cancelled', 'rejected', 0, 10_000, 0]);
  });

  it('refunds in full when the expert does not answer', async () => {
    const booking = await createRingingCall();

    await processDeadlinesAfter(booking.services, 60_000);

    await expectSettlement(booking, ['unanswered', 'missed', 0, 10_000, 0]);
  });

  it('refunds nothing when the student never rings', async () => {
    const booking = await createScheduledCall();

    await processDeadlinesAfter(booking.services, 300_000);

    await expectSettlement(booking, ['studentAbsent', 'missed', 0, 0, 8_500]);
  });
});
