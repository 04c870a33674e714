import { documentIdSchema } from '@gwiji/domain';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { transferResultSchema } from '../services/paymentsGateway';
import type { ServerServices } from '../services/serverServices';
import { isSignatureValid, type SignedMessage } from '../services/signedHttp';
import { applyTransferResult } from './executeTransfer';
import { getTransferCollection } from './transfers';

const paymentEventSchema = transferResultSchema.extend({
  type: z.literal('transfer'),
  transferId: documentIdSchema,
  amountTzs: z.int().positive(),
});
export type PaymentEvent = z.output<typeof paymentEventSchema>;

export interface PaymentEventResponse {
  status: number;
  result: 'accepted' | 'invalidSignature' | 'invalidEvent' | 'unknownTransfer' | 'amountMismatch';
}

function parsePaymentEvent(rawBody: string): PaymentEvent | null {
  try {
    return paymentEventSchema.parse(JSON.parse(rawBody));
  } catch {
    return null;
  }
}

/** Applies a callback of the payment service. Events may repeat and arrive in any order. */
export async function handlePaymentEvent(
  services: ServerServices,
  message: SignedMessage,
): Promise<PaymentEventResponse> {
  if (!isSignatureValid(message, services.getSetting('PAYMENTS_SECRET'), services.clock.getNow())) {
    return { status: 401, result: 'invalidSignature' };
  }
  const event = parsePaymentEvent(message.rawBody);
  if (!event) return { status: 400, result: 'invalidEvent' };

  const transfer = (await getTransferCollection(services.firestore).doc(event.transferId).get()).data();
  if (!transfer) return { status: 404, result: 'unknownTransfer' };
  if (transfer.amountTzs !== event.amountTzs) {
    logger.error(
      `Event for transfer ${transfer.id} has amountTzs ${event.amountTzs}; expected ${transfer.amountTzs}.`,
    );
    return { status: 409, result: 'amountMismatch' };
  }

  await applyTransferResult(services, transfer.id, event);
  return { status: 200, result: 'accepted' };
}
