import { emptyRequestSchema, type DeadlineCallables } from '@gwiji/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { CONTACT_SECRET_NAMES } from '../auth/contactMessages';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { processDeadlines } from './processDeadlines';

export function createDeadlineFunctions(services: ServerServices) {
  return {
    getServerTime: defineCallable(services, {
      roles: ['expert'],
      schema: emptyRequestSchema,
      handler: async ({ clock }) => ({ serverTimeMs: clock.getNow().getTime() }),
    }),
    processDeadlines: onSchedule(
      {
        ...services.getFunctionOptions(['PAYMENTS_SECRET', ...CONTACT_SECRET_NAMES]),
        schedule: 'every 1 minutes',
        timeoutSeconds: 540,
      },
      () => processDeadlines(services),
    ),
  } satisfies FeatureFunctions<DeadlineCallables>;
}
