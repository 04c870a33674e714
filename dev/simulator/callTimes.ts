import { addMilliseconds, type Call } from '@gwiji/domain';
import { assertCallOpen, getCall, saveOpenCall } from '../../functions/src/calls/calls';
import { runTransaction } from '../../functions/src/runtime/transaction';
import type { ServerServices } from '../../functions/src/services/serverServices';

/** Returns `call` as if it had been booked, rung and accepted `skippedMs` earlier. Heartbeats keep their times. */
export function backdateCall(call: Call, skippedMs: number): Call {
  const { scheduledAt, ringStartAt, serverStartAt } = call;
  return {
    ...call,
    scheduledAt: addMilliseconds(scheduledAt, -skippedMs),
    ringStartAt: ringStartAt && addMilliseconds(ringStartAt, -skippedMs),
    serverStartAt: serverStartAt && addMilliseconds(serverStartAt, -skippedMs),
  };
}

/** Replaces an open call with the result of `moveTimes`. */
export function rewriteCallTimes(
  services: ServerServices,
  callId: string,
  moveTimes: (call: Call, now: Date) => Call,
): Promise<void> {
  return runTransaction(services, async (context) => {
    const call = await getCall(context, callId);
    assertCallOpen(call, context.now);
    saveOpenCall(context, moveTimes(call, context.now));
  });
}
