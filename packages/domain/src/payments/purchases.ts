import { z } from 'zod';
import { requestIdSchema } from '../common';

/** Fields of every request that charges a student. */
export const purchaseRequestSchema = z.object({
  requestId: requestIdSchema,
  /** The price that the student saw. The purchase is refused when the current price differs. */
  expectedPriceTzs: z.int().positive(),
});

export interface PurchaseResponse {
  /** `refunded`: the payment completed, but the purchase could no longer be served. */
  state: 'completed' | 'pending' | 'failed' | 'refunded';
  paymentId: string;
  /** Id of the purchased record, such as the thread of a question. */
  refId: string;
}

/** A `blockedStudents` document. Its id is `{expertId}_{studentId}`. */
export interface BlockedStudent {
  id: string;
  expertId: string;
  studentId: string;
  studentName: string;
  createdAt: Date;
}

export function getBlockedStudentId(expertId: string, studentId: string): string {
  return `${expertId}_${studentId}`;
}
