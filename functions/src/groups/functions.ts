import {
  createGroupRequestSchema,
  deleteMessageRequestSchema,
  groupRequestSchema,
  removeMemberRequestSchema,
  requestMembershipRequestSchema,
  respondToMembershipsRequestSchema,
  updateGroupRequestSchema,
  type GroupCallables,
} from '@gwiji/domain';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { pinNewAnnouncements } from './announcements';
import { archiveGroup } from './archiveGroup';
import { cancelRenewal } from './cancelRenewal';
import { createGroup } from './createGroup';
import { deleteMessage } from './deleteMessage';
import { removeMember } from './removeMember';
import { requestMembership } from './requestMembership';
import { respondToMemberships } from './respondToMemberships';
import { syncGroupSummary, syncSummaryForReader } from './syncGroupSummary';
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
    deleteMessage: defineCallable(services, {
      roles: ['expert'],
      schema: deleteMessageRequestSchema,
      handler: deleteMessage,
    }),
    syncGroupOnMessageCreate: onDocumentCreated(
      { ...services.getFunctionOptions(), document: 'groups/{groupId}/messages/{messageId}', retry: true },
      async ({ params, data }) => {
        if (data?.get('type') === 'announcement') await pinNewAnnouncements(services, params.groupId);
        await syncGroupSummary(services, params.groupId);
      },
    ),
    syncGroupOnCursorWrite: onDocumentWritten(
      { ...services.getFunctionOptions(), document: 'groups/{groupId}/readCursors/{readerId}', retry: true },
      ({ params }) => syncSummaryForReader(services, params.groupId, params.readerId),
    ),
  } satisfies FeatureFunctions<GroupCallables>;
}
