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
