import { processDeadlines } from '../../functions/src/deadlines/processDeadlines';

export async function processDeadlinesAfter(services, delayMs) {
  services.clock.advanceTime(delayMs);
  await processDeadlines(services);
}
