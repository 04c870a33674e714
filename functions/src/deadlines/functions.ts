import { onSchedule } from 'firebase-functions/scheduler';
import type { ServerServices } from '../services/serverServices';
import { processDeadlines } from './processDeadlines';

export function createDeadlineFunctions(services: ServerServices) {
  return {
    processDeadlines: onSchedule(
      {
        ...services.getFunctionOptions(['PAYMENTS_SECRET']),
        schedule: 'every 1 minutes',
        timeoutSeconds: 540,
      },
      () => processDeadlines(services),
    ),
  };
}
