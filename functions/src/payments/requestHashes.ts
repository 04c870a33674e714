import { DomainError } from '@gwiji/domain';
import { calculateSha256 } from '../runtime/digests';
import type { PaymentTransfer } from './transfers';

export function calculateRequestHash(request: { requestId: string }): string {
  return calculateSha256(JSON.stringify(request));
}

/** Throws unless `request` is the one that created `transfer`, or an exact repetition of it. */
export function assertSameRequest(transfer: PaymentTransfer, request: { requestId: string }): void {
  if (transfer.operation === 'refund' || transfer.requestHash !== calculateRequestHash(request)) {
    throw new DomainError(
      'requestIdReused',
      `requestId ${request.requestId} belongs to a different request.`,
    );
  }
}
