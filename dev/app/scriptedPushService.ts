import type { PushEvent } from '../pushEvents';
import { FakePushService } from './fakePushService';

const EVENT_POLL_INTERVAL_MS = 1_000;

/** Returns a fake that emits the simulator's events. The console and the browser tests reach it as `pushService`. */
export function createScriptedPushService(host: string, simulatorPort: number): FakePushService {
  const pushService = new FakePushService();
  Object.assign(globalThis, { pushService });

  setInterval(async () => {
    if (!pushService.token) return;
    const events: PushEvent[] = await fetch(
      `http://${host}:${simulatorPort}/push/events/${pushService.token}`,
      { method: 'POST' },
    )
      .then((response) => response.json())
      // The simulator keeps the events while the device is offline.
      .catch(() => []);
    for (const event of events) pushService.emitEvent(event);
  }, EVENT_POLL_INTERVAL_MS);
  return pushService;
}
