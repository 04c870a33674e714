import { MINUTE_MS } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import {
  bookPaidCall,
  createScheduledCall,
  getGatewayAmounts,
  getStoredCall,
} from '../../../test/support/calls';
import { createVerifiedExpert, getBalanceTzs } from '../../../test/support/experts';
import { settleAtGateway } from '../../../test/support/paymentEvents';
import { createTestServices, getDocument } from '../../../test/support/testServices';
import { rejectCall } from './ringing';

const NOON = '2027-01-04T12:00:00+03:00';

async function createPendingBooking(bookingOverrides) {
  const services = createTestServices();
  const expertId = await createVerifiedExpert(services);
  services.paymentsGateway.queueOutcome(expertId, 'pending');
  return bookPaidCall(services, expertId, bookingOverrides);
}

describe('bookCall', () => {
  it('credits 8,500 at once for ten minutes at 1,000', async () => {
    const booking = await createScheduledCall();

    expect(await getStoredCall(booking)).toMatchObject({
      state: 'scheduled',
      grossTzs: 10_000,
      feeTzs: 1_500,
      netTzs: 8_500,
    });
    expect(await getBalanceTzs(booking.services, booking.expertId)).toBe(8_500);
  });

  it('opens a free conversation', async () => {
    const booking = await createScheduledCall();
    const { threadId } = await getStoredCall(booking);

    expect(await getDocument(booking.services, `threads/${threadId}`)).toMatchObject({
      kind: 'conversation',
      state: 'active',
      priceTzs: 0,
      studentId: booking.studentId,
    });
  });

  it.each([
    ['callTooShort', { minutes: 9 }],
    ['priceChanged', { expectedPriceTzs: 9_000 }],
    ['callTimePassed', { scheduledAt: '2027-01-04T09:55:00+03:00' }],
    ['callTooFarAhead', { scheduledAt: '2027-02-03T10:00:01+03:00' }],
    ['outsideAvailability', { scheduledAt: '2027-01-04T17:00:00+03:00' }],
  ])('refuses with %s before any charge', async (errorCode, overrides) => {
    const services = createTestServices();
    const expertId = await createVerifiedExpert(services, {
      slots: [{ weekday: 1, startMinute: 540, endMinute: 1_020 }],
    });

    await expect(bookPaidCall(services, expertId, overrides)).rejects.toMatchObject({ errorCode });
    expect(getGatewayAmounts({ services, expertId }, 'credit')).toEqual([]);
  });
});

describe('a booking of ten minutes at 12:00', () => {
  it.each(['11:44:01', '12:15:59'])('refuses another at %s before any charge', async (time) => {
    const booking = await createScheduledCall({ scheduledAt: NOON });

    await expect(
      bookPaidCall(booking.services, booking.expertId, { scheduledAt: `2027-01-04T${time}+03:00` }),
    ).rejects.toMatchObject({ errorCode: 'callOverlap' });
    expect(getGatewayAmounts(booking, 'credit')).toEqual([10_000]);
  });

  it.each(['11:44:00', '12:16:00'])('allows another at %s', async (time) => {
    const { services, expertId } = await createScheduledCall({ scheduledAt: NOON });

    const { state } = await bookPaidCall(services, expertId, { scheduledAt: `2027-01-04T${time}+03:00` });

    expect(state).toBe('completed');
  });

  it('frees its time when it is cancelled', async () => {
    const { services, expertId, callId } = await createScheduledCall({ scheduledAt: NOON });

    await rejectCall(services, expertId, { callId });

    expect((await bookPaidCall(services, expertId, { scheduledAt: NOON })).state).toBe('completed');
  });
});

describe('a booking whose payment is pending', () => {
  it('holds its time', async () => {
    const { services, expertId } = await createPendingBooking({ scheduledAt: NOON });

    await expect(bookPaidCall(services, expertId, { scheduledAt: NOON })).rejects.toMatchObject({
      errorCode: 'callOverlap',
    });
  });

  it('is refunded if it is paid after another student took the time', async () => {
    const booking = await createPendingBooking({ scheduledAt: NOON });
    const { services, expertId, paymentId } = booking;
    services.clock.advanceTime(5 * MINUTE_MS);
    await bookPaidCall(services, expertId, { scheduledAt: NOON });

    await settleAtGateway(services, paymentId, 'completed');

    expect(getGatewayAmounts(booking, 'refund')).toEqual([10_000]);
    expect(await getBalanceTzs(services, expertId)).toBe(8_500);
  });

  it('starts at the payment if that comes just after the booked time', async () => {
    const booking = await createPendingBooking();
    booking.services.clock.advanceTime(4 * MINUTE_MS);

    await settleAtGateway(booking.services, booking.paymentId, 'completed');

    expect((await getStoredCall(booking)).scheduledAt).toEqual(new Date('2027-01-04T10:04:00+03:00'));
  });

  it('is refunded if it is paid after the ring window', async () => {
    const booking = await createPendingBooking();
    booking.services.clock.advanceTime(5 * MINUTE_MS);

    await settleAtGateway(booking.services, booking.paymentId, 'completed');

    expect(await getStoredCall(booking)).toBeNull();
    expect(getGatewayAmounts(booking, 'refund')).toEqual([10_000]);
  });
});
