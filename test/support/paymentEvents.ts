import { handlePaymentEvent } from '../../functions/src/payments/handlePaymentEvent';
import { calculateSignature } from '../../functions/src/services/signedHttp';

export function signPaymentEvent(services, event) {
  const rawBody = JSON.stringify(event);
  const timestamp = String(Math.floor(services.clock.getNow().getTime() / 1_000));
  return {
    rawBody,
    timestamp,
    signature: calculateSignature(services.getSetting('PAYMENTS_SECRET'), timestamp, rawBody),
  };
}

export function deliverPaymentEvent(services, event) {
  return handlePaymentEvent(services, signPaymentEvent(services, event));
}

/** Settles a transfer at the fake gateway and delivers its callback. */
export function settleAtGateway(services, transferId, state) {
  return deliverPaymentEvent(services, services.paymentsGateway.settleTransfer(transferId, state));
}
