import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../common';
import { isCallLive, type Call, type CallParty, type LiveCall } from './documents';

/** How long after `scheduledAt` the student may start ringing. */
export const RING_WINDOW_MS = 5 * MINUTE_MS;
export const RING_TIMEOUT_MS = 60 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const MAX_HEARTBEAT_GAP_MS = 60 * SECOND_MS;
/** An extension can be requested at this many remaining seconds or fewer. */
export const EXTENSION_WINDOW_SECONDS = 120;

export function getPaidMinutes({ payments }: Pick<Call, 'payments'>): number {
  return payments.reduce((sum, { minutes }) => sum + minutes, 0);
}

/** A started minute counts as used. */
export function getStartedMinutes(billedSeconds: number): number {
  return Math.ceil(billedSeconds / 60);
}

export function getPaidEndAt(call: LiveCall): Date {
  return addMilliseconds(call.serverStartAt, getPaidMinutes(call) * MINUTE_MS);
}

/** Returns the last instant at which a heartbeat of `party` keeps the call live. */
export function getHeartbeatDeadline(call: LiveCall, party: CallParty): Date {
  return addMilliseconds(call.lastHeartbeatAt[party], MAX_HEARTBEAT_GAP_MS);
}

/** Returns the latest possible end of a call of `minutes` that is booked for `scheduledAt`. */
export function getReservationEndAt(scheduledAt: Date, minutes: number): Date {
  return addMilliseconds(scheduledAt, RING_WINDOW_MS + RING_TIMEOUT_MS + minutes * MINUTE_MS);
}

/** Returns when an open call finishes unless a party acts first. */
export function getCallDeadline(call: Call): Date {
  if (isCallLive(call)) {
    return new Date(Math.min(getPaidEndAt(call).getTime(), getHeartbeatDeadline(call, 'expert').getTime()));
  }
  return call.ringStartAt
    ? addMilliseconds(call.ringStartAt, RING_TIMEOUT_MS)
    : addMilliseconds(call.scheduledAt, RING_WINDOW_MS);
}
