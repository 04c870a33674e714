import { HEARTBEAT_INTERVAL_MS, isCallFinished } from '@gwiji/domain';
import type { SimulatedClient } from './simulatedClient';

const timersByCallId = new Map<string, ReturnType<typeof setInterval>>();

export function stopHeartbeats(callId: string): void {
  clearInterval(timersByCallId.get(callId));
  timersByCallId.delete(callId);
}

/** Sends a heartbeat now and then at each interval, until the call is finished or `stopHeartbeats` runs. */
export async function startHeartbeats(student: SimulatedClient, callId: string): Promise<void> {
  async function sendHeartbeat(): Promise<void> {
    // The simulated student has no media, so only the expert's app reports a connection.
    const status = await student.callFunction('recordHeartbeat', { callId, isMediaConnected: false });
    if (isCallFinished(status)) stopHeartbeats(callId);
  }

  stopHeartbeats(callId);
  timersByCallId.set(
    callId,
    setInterval(() => sendHeartbeat().catch(console.error), HEARTBEAT_INTERVAL_MS),
  );
  await sendHeartbeat();
}
