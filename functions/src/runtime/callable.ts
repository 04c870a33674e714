import {
  DomainError,
  parseOrThrow,
  type CallableName,
  type CallableResponse,
  type ErrorCode,
  type Role,
} from '@gwiji/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { ServerServices } from '../services/serverServices';
import type { SecretName } from '../services/settings';

/** Checks at compile time that a feature deploys each callable of `Contract` with its response type. */
export type FeatureFunctions<Contract> = Record<string, unknown> & {
  [Name in keyof Contract & CallableName]: CallableFunction<unknown, Promise<CallableResponse<Name>>>;
};

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  invalidRequest: 'invalid-argument',
};

function createCallable<Response>(
  services: ServerServices,
  secretNames: SecretName[] | undefined,
  handleRequest: (request: CallableRequest<unknown>) => Promise<Response>,
) {
  return onCall(services.getFunctionOptions(secretNames), async (request: CallableRequest<unknown>) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const { errorCode, parameters, message } = error;
      throw new HttpsError(STATUS_BY_ERROR_CODE[errorCode] ?? 'failed-precondition', message, {
        errorCode,
        parameters,
      });
    }
  });
}

interface CallableDefinition<Schema extends z.ZodType, Response> {
  roles: Role[];
  schema: Schema;
  secretNames?: SecretName[];
  handler(
    services: ServerServices,
    callerId: string,
    request: z.output<Schema>,
    callerRole: Role,
  ): Promise<Response>;
}

/** Defines a callable that checks the sign-in, the role and the request before it runs `handler`. */
export function defineCallable<Schema extends z.ZodType, Response>(
  services: ServerServices,
  { roles, schema, secretNames, handler }: CallableDefinition<Schema, Response>,
) {
  return createCallable(services, secretNames, ({ auth, data }) => {
    if (!auth) throw new DomainError('unauthenticated', 'The request has no valid ID token.');
    const callerRole = roles.find((role) => role === auth.token.role);
    if (!callerRole) {
      throw new DomainError(
        'forbidden',
        `Caller has role ${auth.token.role}; expected ${roles.join(' or ')}.`,
      );
    }
    return handler(services, auth.uid, parseOrThrow(schema, data), callerRole);
  });
}

interface PublicCallableDefinition<Schema extends z.ZodType, Response> {
  schema: Schema;
  secretNames: SecretName[];
  handler(services: ServerServices, request: z.output<Schema>, ipAddress: string): Promise<Response>;
}

/** Defines a callable that needs no sign-in. */
export function definePublicCallable<Schema extends z.ZodType, Response>(
  services: ServerServices,
  { schema, secretNames, handler }: PublicCallableDefinition<Schema, Response>,
) {
  return createCallable(services, secretNames, ({ data, rawRequest }) => {
    // Google's front end appends the peer address; the client controls every earlier entry.
    const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
    return handler(services, parseOrThrow(schema, data), forwardedAddress ?? rawRequest.ip ?? 'unknown');
  });
}
