import { z } from 'zod';
import type { Message } from '../chat';
import { documentIdSchema, normalizeInput } from '../common';
import { MAX_REASON_LENGTH } from '../profiles';

export const REPORT_CATEGORIES = ['harassment', 'explicitContent', 'spam', 'cheating', 'other'] as const;

/** The reported student and the thread, group or call in which the expert met that student. */
export const reportSubjectSchema = z.object({
  studentId: documentIdSchema,
  source: z.enum(['threads', 'groups', 'calls']),
  sourceId: documentIdSchema,
  /** A message of the student in the thread or group. */
  messageId: documentIdSchema.nullish(),
});
export type ReportSubject = z.output<typeof reportSubjectSchema>;

export const reportContentSchema = z
  .object({
    category: z.enum(REPORT_CATEGORIES, 'reportCategoryRequired'),
    details: z.string().trim().max(MAX_REASON_LENGTH, 'reasonTooLong'),
  })
  .refine(({ category, details }) => category !== 'other' || normalizeInput(details) !== '', {
    path: ['details'],
    message: 'reportDetailsRequired',
  });
export type ReportContent = z.output<typeof reportContentSchema>;

export interface AbuseReport extends Omit<ReportSubject, 'messageId'>, ReportContent {
  id: string;
  expertId: string;
  /** A copy, so that it outlasts the deletion of the message. */
  message: Message | null;
  createdAt: Date;
}
