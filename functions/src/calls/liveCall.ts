import {
  findDueTermination,
  getHangUpTermination,
  isCallLive,
  type CallRequest,
  type CallStatus,
  type RecordHeartbeatRequest,
} from '@gwiji/domain';
import type { ServerServices } from '../services/serverServices';
import { assertCallLive, saveOpenCall } from './calls';
import { changeCall, getCallStatus } from './changeCall';
import { settleCall } from './settleCall';

/** Records that the caller is still in a live call. In any state it settles a call whose deadline has passed. */
export async function recordHeartbeat(
  services: ServerServices,
  userId: string,
  { callId, isMediaConnected }: RecordHeartbeatRequest,
): Promise<CallStatus> {
  const changedCall = await changeCall(services, userId, callId, (context, call, party) => {
    if (!isCallLive(call)) return { call };
    const updatedCall = {
      ...call,
      lastHeartbeatAt: { ...call.lastHeartbeatAt, [party]: context.now },
      hasMediaConnected: call.hasMediaConnected || isMediaConnected,
    };
    // The expert's heartbeat is what establishes the student's gap.
    const termination = findDueTermination(updatedCall, context.now);
    return termination
      ? settleCall(context, updatedCall, termination)
      : { call: saveOpenCall(context, updatedCall) };
  });
  return getCallStatus(services, changedCall);
}

/** Ends a live call for both parties. The first request decides the bill. */
export async function endCall(
  services: ServerServices,
  userId: string,
  { callId }: CallRequest,
): Promise<CallStatus> {
  const changedCall = await changeCall(services, userId, callId, (context, call, party) => {
    assertCallLive(call, context.now);
    return settleCall(context, call, getHangUpTermination(call, party, context.now));
  });
  return getCallStatus(services, changedCall);
}
