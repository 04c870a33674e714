import { describe, expect, it } from 'vitest';
import {
  advanceLiveCall,
  bookPaidCall,
  createLiveCall,
  getGatewayAmounts,
  getStoredCall,
  payForExtension,
} from '../../../test/support/calls';
import { getBalanceTzs } from '../../../test/support/experts';
import { settleAtGateway } from '../../../test/support/paymentEvents';
import { getDocument } from '../../../test/support/testServices';
import { endCall } from './liveCall';
import { respondToExtension } from './respondToExtension';

/** Returns a call with two minutes left and a request for five more, whose payment has `gatewayOutcome`. */
async function createExtendedCall(gatewayOutcome = 'completed') {
  const booking = await createLiveCall(480);
  booking.services.paymentsGateway.queueOutcome(booking.expertId, gatewayOutcome);
  return { ...booking, ...(await payForExtension(booking)) };
}

function sendDecision({ services, expertId, extensionId }, decision) {
  return respondToExtension(services, expertId, { extensionId, decision });
}

async function getExtensionState({ services, extensionId }) {
  return (await getDocument(services, `extensions/${extensionId}`)).state;
}

async function expectExtensionRefunded(booking) {
  expect(await getExtensionState(booking)).toBe('declined');
  expect(getGatewayAmounts(booking, 'refund')).toEqual([5_000]);
  expect(await getBalanceTzs(booking.services, booking.expertId)).toBe(8_500);
  expect(await getStoredCall(booking)).toMatchObject({ netTzs: 8_500, openExtension: null });
}

describe('requestExtension', () => {
  it('credits the wallet as soon as it is paid', async () => {
    const booking = await createExtendedCall();

    expect(await getExtensionState(booking)).toBe('paid');
    expect(await getBalanceTzs(booking.services, booking.expertId)).toBe(12_750);
  });

  it('refuses with 121 seconds left', async () => {
    const booking = await createLiveCall(479);

    await expect(payForExtension(booking)).rejects.toMatchObject({ errorCode: 'extensionTooEarly' });
  });

  it('refuses while another is open', async () => {
    const booking = await createExtendedCall('pending');

    await expect(payForExtension(booking)).rejects.toMatchObject({ errorCode: 'extensionAlreadyOpen' });
  });

  it('can be repeated after a failed payment', async () => {
    const booking = await createExtendedCall('failed');

    expect((await payForExtension(booking)).state).toBe('completed');
  });

  it('refuses to run into the next booking, before any charge', async () => {
    const booking = await createLiveCall(480);
    await bookPaidCall(booking.services, booking.expertId, { scheduledAt: '2027-01-04T10:20:00+03:00' });

    await expect(payForExtension(booking)).rejects.toMatchObject({ errorCode: 'callOverlap' });
    expect(getGatewayAmounts(booking, 'credit')).toEqual([10_000, 10_000]);
  });

  it('reserves its minutes while it is open', async () => {
    const { services, expertId } = await createExtendedCall('pending');

    await expect(
      bookPaidCall(services, expertId, { scheduledAt: '2027-01-04T10:20:00+03:00' }),
    ).rejects.toMatchObject({ errorCode: 'callOverlap' });
  });

  it.each([{ callRatePerMinTzs: 2_000 }, { bookingsPaused: true }])(
    'charges the booked rate after the expert sets %o',
    async (settings) => {
      const booking = await createLiveCall(480);
      await booking.services.firestore.doc(`experts/${booking.expertId}`).update(settings);

      await payForExtension(booking);

      expect(getGatewayAmounts(booking, 'credit')).toEqual([10_000, 5_000]);
    },
  );

  it('refuses a student who was blocked after booking', async () => {
    const booking = await createLiveCall(480);
    const { services, expertId, studentId } = booking;
    await services.firestore.doc(`blockedStudents/${expertId}_${studentId}`).set({ expertId, studentId });

    await expect(payForExtension(booking)).rejects.toMatchObject({ errorCode: 'studentBlocked' });
  });
});

describe('respondToExtension', () => {
  it('adds five minutes once, also when it is repeated', async () => {
    const booking = await createExtendedCall();

    await sendDecision(booking, 'accepted');
    await sendDecision(booking, 'accepted');
    await advanceLiveCall(booking, 420);

    expect(await getStoredCall(booking)).toMatchObject({
      outcome: 'timeExpired',
      billedSeconds: 900,
      netTzs: 12_750,
    });
  });

  it('cannot accept before the payment', async () => {
    const booking = await createExtendedCall('pending');

    await expect(sendDecision(booking, 'accepted')).rejects.toMatchObject({ errorCode: 'extensionNotPaid' });
  });

  it('cannot accept after the paid end time', async () => {
    const booking = await createExtendedCall();
    await advanceLiveCall(booking, 110);
    booking.services.clock.advanceTime(10_000);

    await expect(sendDecision(booking, 'accepted')).rejects.toMatchObject({ errorCode: 'extensionClosed' });
  });

  it('refuses another expert', async () => {
    const booking = await createExtendedCall();

    await expect(sendDecision({ ...booking, expertId: 'otherExpert' }, 'accepted')).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});

describe('an extension is refunded in full', () => {
  it('when it is declined', async () => {
    const booking = await createExtendedCall();

    await sendDecision(booking, 'declined');

    await expectExtensionRefunded(booking);
  });

  it('when it is unanswered at the end', async () => {
    const booking = await createExtendedCall();

    await advanceLiveCall(booking, 120);

    await expectExtensionRefunded(booking);
  });

  it('when it is paid after the end', async () => {
    const booking = await createExtendedCall('pending');
    await advanceLiveCall(booking, 120);

    await settleAtGateway(booking.services, booking.extensionId, 'completed');

    await expectExtensionRefunded(booking);
  });

  it('when it is paid after it was declined', async () => {
    const booking = await createExtendedCall('pending');
    await sendDecision(booking, 'declined');

    await settleAtGateway(booking.services, booking.extensionId, 'completed');

    await expectExtensionRefunded(booking);
  });

  it('with the unused booked minute when the expert accepts it and ends at 8:30', async () => {
    const booking = await createExtendedCall();
    await sendDecision(booking, 'accepted');
    await advanceLiveCall(booking, 30);

    await endCall(booking.services, booking.expertId, booking);

    expect(getGatewayAmounts(booking, 'refund')).toEqual([1_000, 5_000]);
    expect(await getBalanceTzs(booking.services, booking.expertId)).toBe(7_650);
  });
});
