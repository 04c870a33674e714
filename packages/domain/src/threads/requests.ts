import { z } from 'zod';
import { messageBodySchema } from '../chat';
import { documentIdSchema } from '../common';
import { purchaseRequestSchema, type PurchaseResponse } from '../payments';
import { reasonSchema } from '../profiles';

export const askQuestionRequestSchema = purchaseRequestSchema.extend({
  expertId: documentIdSchema,
  body: messageBodySchema,
});
export type AskQuestionRequest = z.output<typeof askQuestionRequestSchema>;

export const declineQuestionRequestSchema = z.object({ threadId: documentIdSchema, reason: reasonSchema });
export type DeclineQuestionRequest = z.output<typeof declineQuestionRequestSchema>;

export const closeThreadRequestSchema = z.object({ threadId: documentIdSchema });
export type CloseThreadRequest = z.output<typeof closeThreadRequestSchema>;

export interface ThreadCallables {
  askQuestion: { request: AskQuestionRequest; response: PurchaseResponse };
  declineQuestion: { request: DeclineQuestionRequest; response: void };
  closeThread: { request: CloseThreadRequest; response: void };
}
