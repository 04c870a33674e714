import {
  createReportRequestSchema,
  deleteAccountRequestSchema,
  emptyRequestSchema,
  linkPartnerRequestSchema,
  type AccountCallables,
} from '@gwiji/domain';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { createReport } from './createReport';
import { deleteAccount } from './deleteAccount';
import { getDeletionStatus } from './deletionStatus';
import { linkPartner, unlinkPartner } from './partnerLinks';

export function createAccountFunctions(services: ServerServices) {
  return {
    linkPartner: defineCallable(services, {
      roles: ['expert'],
      schema: linkPartnerRequestSchema,
      handler: linkPartner,
    }),
    unlinkPartner: defineCallable(services, {
      roles: ['expert'],
      schema: emptyRequestSchema,
      handler: unlinkPartner,
    }),
    createReport: defineCallable(services, {
      roles: ['expert'],
      schema: createReportRequestSchema,
      handler: createReport,
    }),
    getDeletionStatus: defineCallable(services, {
      roles: ['expert'],
      schema: emptyRequestSchema,
      handler: getDeletionStatus,
    }),
    deleteAccount: defineCallable(services, {
      roles: ['expert'],
      schema: deleteAccountRequestSchema,
      handler: deleteAccount,
    }),
  } satisfies FeatureFunctions<AccountCallables>;
}
