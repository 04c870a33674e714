import { randomUUID } from 'node:crypto';
import { getPaidEndAt, getSecondsUntil, MINUTE_MS } from '@gwiji/domain';
import { expect } from 'vitest';
import { bookCall } from '../../../functions/src/calls/bookCall';
import { endCall } from '../../../functions/src/calls/liveCall';
import { requestExtension } from '../../../functions/src/calls/requestExtension';
import { respondToExtension } from '../../../functions/src/calls/respondToExtension';
import { acceptCall, initiateCall, rejectCall } from '../../../functions/src/calls/ringing';
import { GATEWAY_OUTCOMES } from '../../fakes/paymentsGateway';
import { advanceLiveCall, getStoredCall } from '../../support/calls';
import { listDocuments } from '../../support/testServices';
import { sumField } from '../sums';

async function bookRandomCall({ services, expertId, studentIds, chooseInteger, chooseItem }, delayMinutes) {
  const ratePerMinTzs = chooseInteger(100, 3_000);
  const minutes = chooseInteger(5, 7);
  const studentId = chooseItem(studentIds);
  await services.firestore
    .doc(`experts/${expertId}`)
    .update({ callRatePerMinTzs: ratePerMinTzs, minCallMinutes: 5 });
  const { state, refId: callId } = await bookCall(services, studentId, {
    requestId: randomUUID(),
    expertId,
    minutes,
    expectedPriceTzs: minutes * ratePerMinTzs,
    scheduledAt: new Date(services.clock.getNow().getTime() + delayMinutes * MINUTE_MS).toISOString(),
  });
  return { services, expertId, studentId, callId, ratePerMinTzs, isPaid: state === 'completed' };
}

/** Returns null when the booking was not paid at once. */
async function startLiveCall(model) {
  // An earlier call that was left ringing or live has passed its deadline by then.
  model.services.clock.advanceTime(2 * MINUTE_MS);
  const booking = await bookRandomCall(model, 0);
  if (!booking.isPaid) return null;
  await initiateCall(booking.services, booking.studentId, booking);
  await acceptCall(booking.services, booking.expertId, booking);
  return booking;
}

/** One party ends the call, or both leave it to the scheduled handler. */
async function endRandomly({ chooseItem }, booking) {
  const userId = chooseItem([booking.expertId, booking.expertId, booking.studentId, null]);
  if (userId) await endCall(booking.services, userId, booking);
}

async function extendRandomly({ chooseInteger, chooseItem }, booking) {
  const { services, expertId, studentId, callId, ratePerMinTzs } = booking;
  const remainingSeconds = getSecondsUntil(
    getPaidEndAt(await getStoredCall(booking)),
    services.clock.getNow(),
  );
  await advanceLiveCall(booking, remainingSeconds - chooseInteger(1, 120));

  services.paymentsGateway.queueOutcome(
    expertId,
    chooseItem(['completed', 'completed', ...GATEWAY_OUTCOMES]),
  );
  const minutes = chooseInteger(1, 4);
  const request = { requestId: randomUUID(), callId, minutes, expectedPriceTzs: minutes * ratePerMinTzs };
  const { paymentId: extensionId, state } = await requestExtension(services, studentId, request);
  const decision = chooseItem(
    state === 'completed' ? ['accepted', 'accepted', 'declined', null] : ['declined', null],
  );
  if (decision) await respondToExtension(services, expertId, { extensionId, decision });
}

export const operations = {
  bookCallWithoutAnswer: {
    weight: 3,
    async run(model) {
      const nextStep = model.chooseItem(['wait', 'cancel', 'ring', 'reject']);
      const startsNow = nextStep === 'ring' || nextStep === 'reject';
      const booking = await bookRandomCall(model, startsNow ? 0 : model.chooseInteger(1, 3_000));
      if (!booking.isPaid) return;
      if (startsNow) await initiateCall(model.services, booking.studentId, booking);
      if (nextStep === 'cancel' || nextStep === 'reject')
        await rejectCall(model.services, model.expertId, booking);
    },
  },

  runCall: {
    weight: 3,
    async run(model) {
      const booking = await startLiveCall(model);
      if (!booking) return;
      const { expertId, studentId } = booking;
      await advanceLiveCall(booking, model.chooseInteger(0, 420), {
        senderIds: model.chooseItem([[studentId, expertId], [studentId, expertId], [studentId], [expertId]]),
        isMediaConnected: model.chooseInteger(0, 4) > 0,
      });
      await endRandomly(model, booking);
    },
  },

  runExtendedCall: {
    weight: 5,
    async run(model) {
      // The booking succeeds here, so that the gateway faults reach the extensions.
      model.services.paymentsGateway.clearOutcomes(model.expertId);
      const booking = await startLiveCall(model);
      if (!booking) return;
      for (let count = model.chooseInteger(1, 2); count > 0; count--) await extendRandomly(model, booking);
      await advanceLiveCall(booking, model.chooseInteger(0, 180));
      await endRandomly(model, booking);
    },
  },
};

export async function checkInvariants({ services }) {
  const rows = await listDocuments(services, 'walletTxns');
  for (const { id, grossTzs, feeTzs, netTzs } of await listDocuments(services, 'calls')) {
    const callRows = rows.filter(({ refId }) => refId === id);
    expect({ grossTzs, feeTzs, netTzs }, `amounts of call ${id}`).toEqual({
      grossTzs: sumField(callRows, 'grossTzs'),
      feeTzs: sumField(callRows, 'feeTzs'),
      netTzs: sumField(callRows),
    });
  }

  const transfers = await listDocuments(services, 'paymentTransfers');
  for (const { id, state } of await listDocuments(services, 'extensions')) {
    const payment = transfers.find((transfer) => transfer.id === id);
    if (state === 'accepted' || payment.state !== 'completed') continue;
    expect(payment.refundedTzs, `refund of extension ${id}`).toBe(payment.amountTzs);
  }
}
