import { HEARTBEAT_INTERVAL_MS, isCallFinished } from '@gwiji/domain';
import type { SimulatedClient } from './simulatedClient';

const timers = new Map<string, ReturnType<typeof setInterval>>();

function getTimerKey({ uid }: SimulatedClient, callId: string): string {
  return `${callId}/${uid}`;
}

export function stopHeartbeats(client: SimulatedClient, callId: string): void {
  clearInterval(timers.get(getTimerKey(client, callId)));
  timers.delete(getTimerKey(client, callId));
}

/** Sends a heartbeat now and then at each interval, until the call is finished or `stopHeartbeats` runs. */
export async function startHeartbeats(client: SimulatedClient, callId: string): Promise<void> {
  async function sendHeartbeat(): Promise<void> {
    // A simulated client has no media, so only the app reports a connection.
    const status = await client.callFunction('recordHeartbeat', { callId, isMediaConnected: false });
    if (isCallFinished(status)) stopHeartbeats(client, callId);
  }

  stopHeartbeats(client, callId);
  const timer = setInterval(() => sendHeartbeat().catch(console.error), HEARTBEAT_INTERVAL_MS);
  timers.set(getTimerKey(client, callId), timer);
  await sendHeartbeat();
}
