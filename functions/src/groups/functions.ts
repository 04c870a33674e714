import {
  createGroupRequestSchema,
  groupRequestSchema,
  removeMemberRequestSchema,
  requestMembershipRequestSchema,
  respondToMembershipsRequestSchema,
  updateGroupRequestSchema,
  type GroupCallables,
} from '@gwiji/domain';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { archiveGroup } from './archiveGroup';
import { cancelRenewal } from './cancelRenewal';
import { createGroup } from './createGroup';
import { removeMember } from './removeMember';
import { requestMembership } from './requestMembership';
import { respondToMemberships } from './respondToMemberships';
import { updateGroup } from './updateGroup';

export function createGroupFunctions(services: ServerServices) {
  return {
    createGroup: defineCallable(services, {
      roles: ['expert'],
      schema: createGroupRequestSchema,
      handler: createGroup,
    }),
    updateGroup: defineCallable(services, {
      roles: ['expert'],
      schema: updateGroupRequestSchema,
      handler: updateGroup,
    }),
    archiveGroup: defineCallable(services, {
      roles: ['expert'],
      schema: groupRequestSchema,
      secretNames: ['PAYMENTS_SECRET'],
      handler: archiveGroup,
    }),
    requestMembership: defineCallable(services, {
      roles: ['student'],
      schema: requestMembershipRequestSchema,
      secretNames: ['PAYMENTS_SECRET'],
      handler: requestMembership,
    }),
    respondToMemberships: defineCallable(services, {
      roles: ['expert'],
      schema: respondToMembershipsRequestSchema,
      secretNames: ['PAYMENTS_SECRET'],
      handler: respondToMemberships,
    }),
    removeMember: defineCallable(services, {
      roles: ['expert'],
      schema: removeMemberRequestSchema,
      handler: removeMember,
    }),
    cancelRenewal: defineCallable(services, {
      roles: ['student'],
      schema: groupRequestSchema,
      handler: cancelRenewal,
    }),
  } satisfies FeatureFunctions<GroupCallables>;
}
