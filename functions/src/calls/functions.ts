import {
  bookCallRequestSchema,
  callRequestSchema,
  recordHeartbeatRequestSchema,
  requestExtensionRequestSchema,
  respondToExtensionRequestSchema,
  type CallCallables,
} from '@gwiji/domain';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import type { SecretName } from '../services/settings';
import { bookCall } from './bookCall';
import { getIceServers } from './getIceServers';
import { endCall, recordHeartbeat } from './liveCall';
import { requestExtension } from './requestExtension';
import { respondToExtension } from './respondToExtension';
import { acceptCall, initiateCall, rejectCall } from './ringing';

export function createCallFunctions(services: ServerServices) {
  // Any request that changes a call may find it past its deadline and refund it.
  const secretNames: SecretName[] = ['PAYMENTS_SECRET'];

  return {
    bookCall: defineCallable(services, {
      roles: ['student'],
      schema: bookCallRequestSchema,
      secretNames,
      handler: bookCall,
    }),
    initiateCall: defineCallable(services, {
      roles: ['student'],
      schema: callRequestSchema,
      secretNames,
      handler: initiateCall,
    }),
    acceptCall: defineCallable(services, {
      roles: ['expert'],
      schema: callRequestSchema,
      secretNames,
      handler: acceptCall,
    }),
    rejectCall: defineCallable(services, {
      roles: ['expert'],
      schema: callRequestSchema,
      secretNames,
      handler: rejectCall,
    }),
    recordHeartbeat: defineCallable(services, {
      roles: ['expert', 'student'],
      schema: recordHeartbeatRequestSchema,
      secretNames,
      handler: recordHeartbeat,
    }),
    endCall: defineCallable(services, {
      roles: ['expert', 'student'],
      schema: callRequestSchema,
      secretNames,
      handler: endCall,
    }),
    requestExtension: defineCallable(services, {
      roles: ['student'],
      schema: requestExtensionRequestSchema,
      secretNames,
      handler: requestExtension,
    }),
    respondToExtension: defineCallable(services, {
      roles: ['expert'],
      schema: respondToExtensionRequestSchema,
      secretNames,
      handler: respondToExtension,
    }),
    getIceServers: defineCallable(services, {
      roles: ['expert', 'student'],
      schema: callRequestSchema,
      secretNames: ['TURN_SECRET'],
      handler: getIceServers,
    }),
  } satisfies FeatureFunctions<CallCallables>;
}
