import { createAccountFunctions } from './accounts/functions';
import { createAuthFunctions } from './auth/functions';
import { createCallFunctions } from './calls/functions';
import { createDeadlineFunctions } from './deadlines/functions';
import { createGroupFunctions } from './groups/functions';
import { createMediaFunctions } from './media/functions';
import { createNotificationFunctions } from './notifications/functions';
import { createPaymentFunctions } from './payments/functions';
import { createProfileFunctions } from './profiles/functions';
import type { ServerServices } from './services/serverServices';
import { createThreadFunctions } from './threads/functions';
import { createWalletFunctions } from './wallet/functions';

/** Returns every deployed function, keyed by its name. */
export function createFunctions(services: ServerServices) {
  return {
    ...createAuthFunctions(services),
    ...createDeadlineFunctions(services),
    ...createMediaFunctions(services),
    ...createPaymentFunctions(services),
    ...createProfileFunctions(services),
    ...createThreadFunctions(services),
    ...createAccountFunctions(services),
    ...createCallFunctions(services),
    ...createGroupFunctions(services),
    ...createNotificationFunctions(services),
    ...createWalletFunctions(services),
  };
}
