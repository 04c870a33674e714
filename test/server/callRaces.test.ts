import { describe, expect, it } from 'vitest';
import { endCall } from '../../functions/src/calls/liveCall';
import { acceptCall } from '../../functions/src/calls/ringing';
import { processDeadlines } from '../../functions/src/deadlines/processDeadlines';
import { FakeClock } from '../fakes/clock';
import {
  bookPaidCall,
  createLiveCall,
  createRingingCall,
  getGatewayAmounts,
  getStoredCall,
} from '../support/calls';
import { createVerifiedExpert, getBalanceTzs } from '../support/experts';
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

    const results = await Promise.allSettled([
      bookPaidCall(services, expertId),
      bookPaidCall(services, expertId),
    ]);

    expect(results.map(({ value, reason }) => value?.state ?? reason.errorCode).sort()).toEqual([
      'callOverlap',
      'completed',
    ]);
    expect(getGatewayAmounts({ services, expertId }, 'credit')).toEqual([10_000]);
  });
});
