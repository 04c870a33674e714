import {
  addMilliseconds,
  calculateBackoffMs,
  HOUR_MS,
  MINUTE_MS,
  type EarningsSource,
  type SettlementState,
  type StudentSummary,
} from '@gwiji/domain';
import { defineCollection, getDataOrThrow } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';
import type { PurchaseDetails, PurchaseKind } from './purchaseKinds';

const RETRY_POLICY = { initialDelayMs: MINUTE_MS, maxDelayMs: HOUR_MS };

interface TransferProgress {
  state: SettlementState;
  failureReason: string | null;
  /** Number of retries that returned `pending`. */
  attemptCount: number;
  /** When `processDeadlines` next acts on the transfer; null when nothing is left to do. */
  nextAttemptAt: Date | null;
  createdAt: Date;
  settledAt: Date | null;
}

interface TransferBase extends TransferProgress {
  /** The idempotency key at the gateway. */
  id: string;
  expertId: string;
  amountTzs: number;
}

/** A student's payment. */
export interface CreditTransfer<Kind extends PurchaseKind = PurchaseKind> extends TransferBase {
  operation: 'credit';
  student: StudentSummary;
  source: EarningsSource;
  purchaseKind: Kind;
  purchaseDetails: PurchaseDetails[Kind];
  /** Id of the purchased record. */
  refId: string;
  /** Distinguishes a retry from another request that reuses the `requestId`. */
  requestHash: string;
  feeBasisPoints: number;
  /** True once the purchase was delivered and the wallet credited. */
  isFulfilled: boolean;
  refundedTzs: number;
}

/** One attempt to return money to a student. */
export interface RefundTransfer extends Omit<TransferBase, 'state'> {
  operation: 'refund';
  /** `cancelled`: another attempt completed while this one was pending, so it is never sent again. */
  state: SettlementState | 'cancelled';
  studentId: string;
  paymentId: string;
  /** Id of the first transfer of this refund. A failed refund is retried as a new transfer. */
  refundId: string;
  retryCount: number;
}

/** An expert's withdrawal. `amountTzs` is what the destination receives. */
export interface PayoutTransfer extends TransferBase {
  operation: 'payout';
  feeTzs: number;
  /** A copy, so a retry works after the payout method was deleted. */
  destinationToken: string;
  requestHash: string;
}

export type PaymentTransfer = CreditTransfer | RefundTransfer | PayoutTransfer;

export const getTransferCollection = defineCollection<PaymentTransfer>('paymentTransfers');

export function getNextAttemptAt(now: Date, retryIndex: number): Date {
  return addMilliseconds(now, calculateBackoffMs(retryIndex, RETRY_POLICY));
}

/** `nextAttemptAt` is set from the start, so a crash before the gateway answers still leads to a retry. */
export function createInitialProgress(now: Date): TransferProgress {
  return {
    state: 'pending',
    failureReason: null,
    attemptCount: 0,
    nextAttemptAt: getNextAttemptAt(now, 0),
    createdAt: now,
    settledAt: null,
  };
}

export function createTransfer<T extends PaymentTransfer>(
  { firestore, transaction }: TransactionContext,
  transfer: T,
): T {
  transaction.create(getTransferCollection(firestore).doc(transfer.id), transfer);
  return transfer;
}

export async function getTransfer(
  { firestore, transaction }: TransactionContext,
  transferId: string,
): Promise<PaymentTransfer> {
  return getDataOrThrow(await transaction.get(getTransferCollection(firestore).doc(transferId)));
}

export async function getPayment(context: TransactionContext, paymentId: string): Promise<CreditTransfer> {
  const transfer = await getTransfer(context, paymentId);
  assertOperation(transfer, 'credit');
  return transfer;
}

export function assertOperation<Operation extends PaymentTransfer['operation']>(
  transfer: PaymentTransfer,
  operation: Operation,
): asserts transfer is Extract<PaymentTransfer, { operation: Operation }> {
  if (transfer.operation !== operation) {
    throw new Error(`Transfer ${transfer.id} has operation ${transfer.operation}; expected ${operation}.`);
  }
}

export function updateTransfer(
  { firestore, transaction }: TransactionContext,
  transferId: string,
  fields: Partial<PaymentTransfer>,
): void {
  transaction.update(getTransferCollection(firestore).doc(transferId), fields);
}

export function isTransferDue({ nextAttemptAt }: PaymentTransfer, now: Date): boolean {
  return nextAttemptAt !== null && nextAttemptAt <= now;
}

export function postponeTransfer(context: TransactionContext, { id, attemptCount }: PaymentTransfer): void {
  updateTransfer(context, id, {
    attemptCount: attemptCount + 1,
    nextAttemptAt: getNextAttemptAt(context.now, attemptCount + 1),
  });
}
