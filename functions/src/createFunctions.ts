import { createAuthFunctions } from './auth/functions';
import { createDeadlineFunctions } from './deadlines/functions';
import { createMediaFunctions } from './media/functions';
import { createPaymentFunctions } from './payments/functions';
import { createProfileFunctions } from './profiles/functions';
import type { ServerServices } from './services/serverServices';
import { createThreadFunctions } from './threads/functions';

/** Returns every deployed function, keyed by its name. */
export function createFunctions(services: ServerServices) {
  return {
    ...createAuthFunctions(services),
    ...createDeadlineFunctions(services),
    ...createMediaFunctions(services),
    ...createPaymentFunctions(services),
    ...createProfileFunctions(services),
    ...createThreadFunctions(services),
  };
}
