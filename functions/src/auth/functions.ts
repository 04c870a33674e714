import { requestCodeRequestSchema, verifyCodeRequestSchema, type AuthCallables } from '@gwiji/domain';
import { definePublicCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { CONTACT_SECRET_NAMES } from './contactMessages';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export function createAuthFunctions(services: ServerServices) {
  return {
    requestCode: definePublicCallable(services, {
      schema: requestCodeRequestSchema,
      secretNames: ['SIGN_IN_CODE_SECRET', ...CONTACT_SECRET_NAMES],
      handler: requestCode,
    }),
    verifyCode: definePublicCallable(services, {
      schema: verifyCodeRequestSchema,
      secretNames: ['SIGN_IN_CODE_SECRET'],
      handler: verifyCode,
    }),
  } satisfies FeatureFunctions<AuthCallables>;
}
