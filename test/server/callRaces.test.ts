import { describe, expect, it } from 'vitest';
import { bookCall } from '../../functions/src/calls/bookCall';
import { endCall } from '../../functions/src/calls/liveCall';
import { acceptCall } from '../../functions/src/calls/ringing';
import { processDeadlines } from '../../functions/src/deadlines/processDeadlines';
import { FakeClock } from '../fakes/clock';
import { createLiveCall, createRingingCall, getGatewayAmounts, getStoredCall } from '../support/calls';
import { createVerifiedExpert, getBalanceTzs } from '../support/experts';
import { raceRequests } from '../support/races';
import { createStudent } from '../support/students';
import { createTestServices } from '../support/testServices';

async function getRaceResult(booking) {
  const { state, outcome } = await getStoredCall(booking);
  const balanceTzs = await getBalanceTzs(booking.services, booking.expertId);
  return { state, outcome, balanceTzs, refunds: getGatewayAmounts(booking, 'refund') };
}

describe('call races', () => {
  it('settles once when both sides end at once', async () => {
    const booking = await createLiveCall(250);
    const { services, expertId, studentId } = booking;

    await Promise.all([endCall(services, expertId, booking), endCall(services, studentId, booking)]);

    expect([
      { state: 'ended', outcome: 'endedByExpert', balanceTzs: 4_250, refunds: [5_000] },
      { state: 'ended', outcome: 'endedByStudent', balanceTzs: 8_500, refunds: [] },
    ]).toContainEqual(await getRaceResult(booking));
  });

  it('is live and paid, or missed and refunded, when accept races the ring timeout', async () => {
    const booking = await createRingingCall();
    const { services, expertId } = booking;
    services.clock.advanceTime(59_999);
    const timedOutServices = { ...services, clock: new FakeClock(new Date('2027-01-04T10:01:00+03:00')) };

    const [acceptance] = await Promise.allSettled([
      acceptCall(services, expertId, booking),
      processDeadlines(timedOutServices),
    ]);

    expect([
      { status: 'fulfilled', state: 'live', outcome: null, balanceTzs: 8_500, refunds: [] },
      { status: 'rejected', state: 'missed', outcome: 'unanswered', balanceTzs: 0, refunds: [10_000] },
    ]).toContainEqual({ status: acceptance.status, ...(await getRaceResult(booking)) });
  });

  it('charges one student when two bookings race for one time', async () => {
    const services = createTestServices();
    const expertId = await createVerifiedExpert(services);
    const studentIds = [await createStudent(services), await createStudent(services)];
    const request = { requestId: 'request-1', expertId, minutes: 10, expectedPriceTzs: 10_000 };

    const outcomes = await raceRequests(studentIds, (studentId) => bookCall(services, studentId, request));

    expect(outcomes).toEqual(['callOverlap', 'completed']);
    expect(getGatewayAmounts({ services, expertId }, 'credit')).toEqual([10_000]);
  });
});
