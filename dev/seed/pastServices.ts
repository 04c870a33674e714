import { addMilliseconds, HOUR_MS } from '@gwiji/domain';
import type { ServerServices } from '../../functions/src/services/serverServices';

/** Returns `services` with a clock stopped `ageHours` ago, so the real handlers write dated history. */
export function createPastServices(services: ServerServices, ageHours: number): ServerServices {
  const now = addMilliseconds(new Date(), -ageHours * HOUR_MS);
  return { ...services, clock: { getNow: () => now } };
}
