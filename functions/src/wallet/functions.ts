import {
  deletePayoutMethodRequestSchema,
  renamePayoutMethodRequestSchema,
  savePayoutMethodRequestSchema,
  withdrawalRequestSchema,
  type WalletCallables,
} from '@gwiji/domain';
import { CONTACT_SECRET_NAMES } from '../auth/contactMessages';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { deletePayoutMethod, renamePayoutMethod } from './payoutMethods';
import { requestWithdrawal } from './requestWithdrawal';
import { savePayoutMethod } from './savePayoutMethod';

export function createWalletFunctions(services: ServerServices) {
  return {
    savePayoutMethod: defineCallable(services, {
      roles: ['expert'],
      schema: savePayoutMethodRequestSchema,
      secretNames: ['PAYMENTS_SECRET', ...CONTACT_SECRET_NAMES],
      handler: savePayoutMethod,
    }),
    renamePayoutMethod: defineCallable(services, {
      roles: ['expert'],
      schema: renamePayoutMethodRequestSchema,
      handler: renamePayoutMethod,
    }),
    deletePayoutMethod: defineCallable(services, {
      roles: ['expert'],
      schema: deletePayoutMethodRequestSchema,
      handler: deletePayoutMethod,
    }),
    requestWithdrawal: defineCallable(services, {
      roles: ['expert'],
      schema: withdrawalRequestSchema,
      secretNames: ['PAYMENTS_SECRET'],
      handler: requestWithdrawal,
    }),
  } satisfies FeatureFunctions<WalletCallables>;
}
