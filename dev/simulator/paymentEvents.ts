import type { PaymentEvent } from '../../functions/src/payments/paymentEvents';
import { postSignedJson } from '../../functions/src/services/signedHttp';
import { getDevSetting } from '../functions/devSettings';
import { getFunctionUrl } from '../stackAddresses';

/** The emulator runs one function at a time, so an event can wait behind many others. */
const TIMEOUT_MS = 60_000;

export async function postPaymentEvent(payload: PaymentEvent): Promise<void> {
  const url = getFunctionUrl('handlePaymentEvent');
  await postSignedJson({ url, secret: getDevSetting('PAYMENTS_SECRET'), payload, timeoutMs: TIMEOUT_MS });
}
