import { z } from 'zod';
import { documentIdSchema, requestIdSchema } from '../common';
import { purchaseRequestSchema, type PurchaseResponse } from '../payments';
import { groupDetailsSchema } from './groupDetails';

/** The number of join requests that one transaction answers. */
export const MAX_RESPONSE_BATCH_SIZE = 50;

export const groupRequestSchema = z.object({ groupId: documentIdSchema });
export type GroupRequest = z.output<typeof groupRequestSchema>;

export const createGroupRequestSchema = z.object({ requestId: requestIdSchema, details: groupDetailsSchema });
export type CreateGroupRequest = z.output<typeof createGroupRequestSchema>;

export const updateGroupRequestSchema = groupRequestSchema.extend({
  details: groupDetailsSchema.optional(),
  isAnnouncementsOnly: z.boolean().optional(),
  isMuted: z.boolean().optional(),
  unpinMessageId: documentIdSchema.optional(),
});
export type UpdateGroupRequest = z.output<typeof updateGroupRequestSchema>;

export const requestMembershipRequestSchema = purchaseRequestSchema.extend(groupRequestSchema.shape);
export type RequestMembershipRequest = z.output<typeof requestMembershipRequestSchema>;

export const respondToMembershipsRequestSchema = groupRequestSchema.extend({
  studentIds: z
    .array(documentIdSchema)
    .min(1)
    .max(MAX_RESPONSE_BATCH_SIZE)
    .transform((studentIds) => [...new Set(studentIds)]),
  decision: z.enum(['accept', 'reject']),
});
export type RespondToMembershipsRequest = z.output<typeof respondToMembershipsRequestSchema>;
export type MembershipDecision = RespondToMembershipsRequest['decision'];

export const removeMemberRequestSchema = z.object({ membershipId: documentIdSchema });
export type RemoveMemberRequest = z.output<typeof removeMemberRequestSchema>;

export const deleteMessageRequestSchema = groupRequestSchema.extend({ messageId: documentIdSchema });
export type DeleteMessageRequest = z.output<typeof deleteMessageRequestSchema>;

export interface GroupCallables {
  createGroup: { request: CreateGroupRequest; response: { groupId: string } };
  updateGroup: { request: UpdateGroupRequest; response: void };
  archiveGroup: { request: GroupRequest; response: void };
  requestMembership: { request: RequestMembershipRequest; response: PurchaseResponse };
  /** `skippedStudentIds` lists the requests that had expired or already had the opposite answer. */
  respondToMemberships: { request: RespondToMembershipsRequest; response: { skippedStudentIds: string[] } };
  removeMember: { request: RemoveMemberRequest; response: void };
  cancelRenewal: { request: GroupRequest; response: void };
  deleteMessage: { request: DeleteMessageRequest; response: void };
}
