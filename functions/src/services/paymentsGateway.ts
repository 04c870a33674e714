import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { GetSetting } from './settings';
import { postSignedJson, REQUEST_TIMEOUT_MS } from './signedHttp';

export const transferResultSchema = z.object({
  state: z.enum(['completed', 'pending', 'failed']),
  failureReason: z.string().max(200).nullish(),
});
export type TransferResult = z.output<typeof transferResultSchema>;

export interface CreditRequest {
  /** Idempotency key: repeating a request returns the state of the first and moves no more money. */
  transferId: string;
  studentId: string;
  expertId: string;
  amountTzs: number;
}

export interface RefundRequest extends CreditRequest {
  /** `transferId` of the credit that is refunded. */
  paymentId: string;
}

/** The platform's payment service. An unknown outcome resolves to `pending`; no method rejects. */
export interface PaymentsGateway {
  /** Charges the student. */
  credit(request: CreditRequest): Promise<TransferResult>;
  refund(request: RefundRequest): Promise<TransferResult>;
}

export function createHttpPaymentsGateway(
  getSetting: GetSetting,
  timeoutMs = REQUEST_TIMEOUT_MS,
): PaymentsGateway {
  async function postTransfer(path: string, payload: { transferId: string }): Promise<TransferResult> {
    const url = `${getSetting('PAYMENTS_URL').replace(/\/$/, '')}/${path}`;
    const secret = getSetting('PAYMENTS_SECRET');
    try {
      return transferResultSchema.parse(
        JSON.parse(await postSignedJson({ url, secret, payload, timeoutMs })),
      );
    } catch (error) {
      // The service may have moved the money, so only an explicit `failed` answer counts as a failure.
      logger.warn(`Transfer ${payload.transferId} has an unknown result.`, error);
      return { state: 'pending' };
    }
  }

  return {
    credit: (request) => postTransfer('credits', request),
    refund: (request) => postTransfer('refunds', request),
  };
}
