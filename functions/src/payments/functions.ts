import { onRequest } from 'firebase-functions/https';
import type { ServerServices } from '../services/serverServices';
import { SIGNATURE_HEADER, TIMESTAMP_HEADER } from '../services/signedHttp';
import { handlePaymentEvent } from './handlePaymentEvent';

export function createPaymentFunctions(services: ServerServices) {
  return {
    handlePaymentEvent: onRequest(
      services.getFunctionOptions(['PAYMENTS_SECRET']),
      async (request, response) => {
        const { status, result } = await handlePaymentEvent(services, {
          timestamp: request.get(TIMESTAMP_HEADER),
          signature: request.get(SIGNATURE_HEADER),
          // `rawBody` is undefined for a request without a body.
          rawBody: request.rawBody?.toString() ?? '',
        });
        response.status(status).json({ result });
      },
    ),
  };
}
