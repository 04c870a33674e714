import { randomUUID } from 'node:crypto';
import { bookCall } from '../../functions/src/calls/bookCall';
import { recordHeartbeat } from '../../functions/src/calls/liveCall';
import { requestExtension } from '../../functions/src/calls/requestExtension';
import { acceptCall, initiateCall } from '../../functions/src/calls/ringing';
import { createVerifiedExpert } from './experts';
import { createStudent } from './students';
import { createTestServices, getDocument } from './testServices';

/** Has a new student book at 1,000 a minute; by default ten minutes that start now. */
export async function bookPaidCall(services, expertId, { minutes = 10, ...overrides } = {}) {
  const studentId = await createStudent(services);
  const request = {
    requestId: randomUUID(),
    expertId,
    minutes,
    expectedPriceTzs: minutes * 1_000,
    ...overrides,
  };
  const { refId, ...payment } = await bookCall(services, studentId, request);
  return { ...payment, services, expertId, studentId, callId: refId };
}

export async function createScheduledCall(bookingOverrides = {}) {
  const services = createTestServices();
  return bookPaidCall(services, await createVerifiedExpert(services), bookingOverrides);
}

export async function createRingingCall() {
  const booking = await createScheduledCall();
  await initiateCall(booking.services, booking.studentId, booking);
  return booking;
}

/** Advances the clock by `seconds`, with a heartbeat from each sender every minute and at the end. */
export async function advanceLiveCall(booking, seconds, options = {}) {
  const { services, callId, studentId, expertId } = booking;
  const { senderIds = [studentId, expertId], isMediaConnected = true } = options;
  for (let remainingSeconds = seconds; remainingSeconds > 0; remainingSeconds -= 60) {
    services.clock.advanceTime(Math.min(remainingSeconds, 60) * 1_000);
    for (const senderId of senderIds) await recordHeartbeat(services, senderId, { callId, isMediaConnected });
  }
}

/** Returns a ten-minute call that has been live for `elapsedSeconds`. */
export async function createLiveCall(elapsedSeconds = 0, heartbeatOptions = {}) {
  const booking = await createRingingCall();
  await acceptCall(booking.services, booking.expertId, booking);
  await advanceLiveCall(booking, elapsedSeconds, heartbeatOptions);
  return booking;
}

export async function payForExtension({ services, studentId, callId }, minutes = 5) {
  const request = { requestId: randomUUID(), callId, minutes, expectedPriceTzs: minutes * 1_000 };
  const { state, paymentId } = await requestExtension(services, studentId, request);
  return { state, extensionId: paymentId };
}

export function getStoredCall({ services, callId }) {
  return getDocument(services, `calls/${callId}`);
}

/** Lists the amounts of the expert's `credit` or `refund` transfers at the gateway. */
export function getGatewayAmounts({ services, expertId }, operation) {
  return services.paymentsGateway.getRecords(expertId, operation).map(({ amountTzs }) => amountTzs);
}
