import { onSchedule } from 'firebase-functions/scheduler';
import { CONTACT_SECRET_NAMES } from '../auth/contactMessages';
import type { ServerServices } from '../services/serverServices';
import { processDeadlines } from './processDeadlines';

export function createDeadlineFunctions(services: ServerServices) {
  return {
    processDeadlines: onSchedule(
      {
        ...services.getFunctionOptions(['PAYMENTS_SECRET', ...CONTACT_SECRET_NAMES]),
        schedule: 'every 1 minutes',
        timeoutSeconds: 540,
      },
      () => processDeadlines(services),
    ),
  };
}
