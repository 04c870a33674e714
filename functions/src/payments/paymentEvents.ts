import { documentIdSchema } from '@gwiji/domain';
import { z } from 'zod';
import { transferResultSchema } from '../services/paymentsGateway';

const transferEventSchema = transferResultSchema.extend({
  type: z.literal('transfer'),
  transferId: documentIdSchema,
  amountTzs: z.int().positive(),
});
export type TransferEvent = z.output<typeof transferEventSchema>;

const topUpEventSchema = z.object({
  type: z.literal('topUp'),
  /** The payment service's idempotency key. */
  topUpId: documentIdSchema,
  expertId: documentIdSchema,
  amountTzs: z.int().positive(),
});
export type TopUpEvent = z.output<typeof topUpEventSchema>;

const paymentEventSchema = z.discriminatedUnion('type', [transferEventSchema, topUpEventSchema]);
export type PaymentEvent = z.output<typeof paymentEventSchema>;

export const STATUS_BY_EVENT_RESULT = {
  accepted: 200,
  invalidEvent: 400,
  invalidSignature: 401,
  unknownTransfer: 404,
  unknownExpert: 404,
  amountMismatch: 409,
  topUpIdReused: 409,
  expertNeverVerified: 409,
};
export type PaymentEventResult = keyof typeof STATUS_BY_EVENT_RESULT;

export function parsePaymentEvent(rawBody: string): PaymentEvent | null {
  try {
    return paymentEventSchema.parse(JSON.parse(rawBody));
  } catch {
    return null;
  }
}
