import { addMilliseconds, MINUTE_MS } from '@gwiji/domain';

/** A longer request, such as one during which the app was suspended, could be wrong by a whole minute. */
const MAX_ROUND_TRIP_MS = MINUTE_MS / 2;

/**
 * Resolves to the server time minus the device time, or to null when the answer was too slow. It is rounded to
 * minutes, so a correct clock gives 0 and a repeated measurement reschedules no reminder.
 */
export async function measureClockOffsetMs(fetchServerTimeMs: () => Promise<number>): Promise<number | null> {
  const sentAtMs = Date.now();
  const serverTimeMs = await fetchServerTimeMs();
  const receivedAtMs = Date.now();
  if (Math.abs(receivedAtMs - sentAtMs) > MAX_ROUND_TRIP_MS) return null;
  // Adding 0 turns -0 into 0, which React treats as a different value.
  return Math.round((serverTimeMs - receivedAtMs) / MINUTE_MS) * MINUTE_MS + 0;
}

export function estimateServerNow(clockOffsetMs: number): Date {
  return addMilliseconds(new Date(), clockOffsetMs);
}
