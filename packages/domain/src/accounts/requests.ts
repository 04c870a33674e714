import { z } from 'zod';
import { createTextSchema, requestIdSchema, type EmptyRequest } from '../common';
import type { DeletionStatus } from './deletion';
import { reportContentSchema, reportSubjectSchema } from './reports';

export const MAX_PARTNER_ID_LENGTH = 80;

export const linkPartnerRequestSchema = z.object({
  partnerId: createTextSchema(MAX_PARTNER_ID_LENGTH, {
    empty: 'partnerIdRequired',
    tooLong: 'partnerIdTooLong',
  }),
});
export type LinkPartnerRequest = z.output<typeof linkPartnerRequestSchema>;

export const createReportRequestSchema = reportContentSchema.safeExtend({
  requestId: requestIdSchema,
  ...reportSubjectSchema.shape,
});
export type CreateReportRequest = z.output<typeof createReportRequestSchema>;

export const deleteAccountRequestSchema = z.object({
  /** The balance that the expert agreed to give up. The deletion is refused when the current one differs. */
  expectedForfeitedTzs: z.int().nonnegative(),
});
export type DeleteAccountRequest = z.output<typeof deleteAccountRequestSchema>;

export interface AccountCallables {
  linkPartner: { request: LinkPartnerRequest; response: void };
  unlinkPartner: { request: EmptyRequest; response: void };
  createReport: { request: CreateReportRequest; response: void };
  getDeletionStatus: { request: EmptyRequest; response: DeletionStatus };
  deleteAccount: { request: DeleteAccountRequest; response: void };
}
