import * as logger from 'firebase-functions/logger';
import type { ServerServices } from '../services/serverServices';
import { isSignatureValid, type SignedMessage } from '../services/signedHttp';
import { applyTopUpEvent } from '../wallet/applyTopUpEvent';
import { applyReportedResult } from './executeTransfer';
import {
  parsePaymentEvent,
  STATUS_BY_EVENT_RESULT,
  type PaymentEventResult,
  type TransferEvent,
} from './paymentEvents';
import { getTransferCollection } from './transfers';

async function applyTransferEvent(
  services: ServerServices,
  event: TransferEvent,
): Promise<PaymentEventResult> {
  const transfer = (await getTransferCollection(services.firestore).doc(event.transferId).get()).data();
  if (!transfer) return 'unknownTransfer';
  if (transfer.amountTzs !== event.amountTzs) {
    logger.error(
      `Event for transfer ${transfer.id} has amountTzs ${event.amountTzs}; expected ${transfer.amountTzs}.`,
    );
    return 'amountMismatch';
  }

  await applyReportedResult(services, transfer, event);
  return 'accepted';
}

async function applyMessage(services: ServerServices, message: SignedMessage): Promise<PaymentEventResult> {
  if (!isSignatureValid(message, services.getSetting('PAYMENTS_SECRET'), services.clock.getNow())) {
    return 'invalidSignature';
  }
  const event = parsePaymentEvent(message.rawBody);
  if (!event) return 'invalidEvent';
  return event.type === 'topUp' ? applyTopUpEvent(services, event) : applyTransferEvent(services, event);
}

/** Applies a callback of the payment service. Events may repeat and arrive in any order. */
export async function handlePaymentEvent(
  services: ServerServices,
  message: SignedMessage,
): Promise<{ status: number; result: PaymentEventResult }> {
  const result = await applyMessage(services, message);
  return { status: STATUS_BY_EVENT_RESULT[result], result };
}
