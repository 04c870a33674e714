import { truncateText, type PayoutDestination } from '@gwiji/domain';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { GetSetting } from './settings';
import { postSignedJson, REQUEST_TIMEOUT_MS } from './signedHttp';

const MAX_SERVICE_TEXT_LENGTH = 200;

/** Long text is truncated, because rejecting it would leave a failed transfer pending. */
const serviceTextSchema = z.string().transform((text) => truncateText(text, MAX_SERVICE_TEXT_LENGTH));

export const transferResultSchema = z.object({
  state: z.enum(['completed', 'pending', 'failed']),
  failureReason: serviceTextSchema.nullish(),
});
export type TransferResult = z.output<typeof transferResultSchema>;

const destinationResultSchema = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('registered'),
    /** The same account always gets the same token. */
    token: z.string().min(1),
    holderName: serviceTextSchema.pipe(z.string().min(1)),
  }),
  z.object({ state: z.literal('notFound') }),
  z.object({ state: z.literal('unavailable') }),
]);
export type DestinationResult = z.output<typeof destinationResultSchema>;

export interface TransferRequest {
  /** Idempotency key: repeating a request returns the state of the first and moves no more money. */
  transferId: string;
  expertId: string;
  amountTzs: number;
}

export interface CreditRequest extends TransferRequest {
  studentId: string;
}

export interface RefundRequest extends CreditRequest {
  /** `transferId` of the credit that is refunded. */
  paymentId: string;
}

export interface PayoutRequest extends TransferRequest {
  destinationToken: string;
}

export interface DestinationRequest extends Pick<PayoutDestination, 'kind' | 'network'> {
  expertId: string;
  accountNumber: string;
}

/** The platform's payment service. An unknown outcome resolves to `pending` or `unavailable`; no method rejects. */
export interface PaymentsGateway {
  /** Charges the student. */
  credit(request: CreditRequest): Promise<TransferResult>;
  refund(request: RefundRequest): Promise<TransferResult>;
  payout(request: PayoutRequest): Promise<TransferResult>;
  /** Looks up the account holder and exchanges the account number for a token. */
  registerDestination(request: DestinationRequest): Promise<DestinationResult>;
}

export function createHttpPaymentsGateway(
  getSetting: GetSetting,
  timeoutMs = REQUEST_TIMEOUT_MS,
): PaymentsGateway {
  /** Returns null when the service gives no answer that matches `schema`. */
  async function postRequest<T>(path: string, payload: object, schema: z.ZodType<T>): Promise<T | null> {
    const url = `${getSetting('PAYMENTS_URL').replace(/\/$/, '')}/${path}`;
    const secret = getSetting('PAYMENTS_SECRET');
    try {
      return schema.parse(JSON.parse(await postSignedJson({ url, secret, payload, timeoutMs })));
    } catch (error) {
      // A SyntaxError quotes the response body, which may repeat an account number.
      const cause = error instanceof SyntaxError ? 'The response body is not JSON.' : String(error);
      logger.warn(`POST ${url} has an unknown result.`, { cause });
      return null;
    }
  }

  // The service may have moved the money, so only an explicit `failed` answer counts as a failure.
  async function postTransfer(path: string, request: TransferRequest): Promise<TransferResult> {
    return (await postRequest(path, request, transferResultSchema)) ?? { state: 'pending' };
  }

  return {
    credit: (request) => postTransfer('credits', request),
    refund: (request) => postTransfer('refunds', request),
    payout: (request) => postTransfer('payouts', request),
    registerDestination: async (request) =>
      (await postRequest('destinations', request, destinationResultSchema)) ?? { state: 'unavailable' },
  };
}
