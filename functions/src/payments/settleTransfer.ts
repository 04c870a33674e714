import * as logger from 'firebase-functions/logger';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { TransferResult } from '../services/paymentsGateway';
import type { ServerServices } from '../services/serverServices';
import { settleWithdrawal } from '../wallet/ledger';
import { completeCredit, completeRefund, failCredit } from './purchaseSettlement';
import {
  getNextAttemptAt,
  getTransfer,
  updateTransfer,
  type PaymentTransfer,
  type RefundTransfer,
} from './transfers';

async function applyCompletion(
  context: TransactionContext,
  transfer: PaymentTransfer,
): Promise<RefundTransfer | null> {
  switch (transfer.operation) {
    case 'credit':
      return completeCredit(context, transfer);
    case 'refund':
      await completeRefund(context, transfer);
      return null;
    case 'payout':
      settleWithdrawal(context, transfer, { state: 'completed', failureReason: null });
      return null;
  }
}

async function completeTransfer(
  context: TransactionContext,
  transfer: PaymentTransfer,
): Promise<RefundTransfer | null> {
  // The money moved, so the result is recorded although it contradicts the earlier one.
  if (transfer.state === 'failed')
    logger.error(`Transfer ${transfer.id} completed after the gateway reported it failed.`);

  const refund = await applyCompletion(context, transfer);
  updateTransfer(context, transfer.id, {
    state: 'completed',
    failureReason: null,
    settledAt: context.now,
    nextAttemptAt: null,
  });
  return refund;
}

async function failTransfer(
  context: TransactionContext,
  transfer: PaymentTransfer,
  failureReason: string | null,
): Promise<void> {
  if (transfer.operation === 'credit') await failCredit(context, transfer);
  if (transfer.operation === 'payout')
    settleWithdrawal(context, transfer, { state: 'failed', failureReason });

  // The student is still owed a failed refund; `retryDueTransfers` replaces it at `nextAttemptAt`.
  const nextAttemptAt =
    transfer.operation === 'refund' ? getNextAttemptAt(context.now, transfer.retryCount) : null;
  updateTransfer(context, transfer.id, {
    state: 'failed',
    failureReason,
    settledAt: context.now,
    nextAttemptAt,
  });
}

/** Only a due transfer is postponed, so repeated `pending` results cannot delay its retry indefinitely. */
function postponeTransfer(
  context: TransactionContext,
  { id, attemptCount, nextAttemptAt }: PaymentTransfer,
): void {
  if (nextAttemptAt && nextAttemptAt > context.now) return;
  updateTransfer(context, id, {
    attemptCount: attemptCount + 1,
    nextAttemptAt: getNextAttemptAt(context.now, attemptCount + 1),
  });
}

/**
 * The only function that applies a gateway result, whether it comes from a direct answer, a callback or
 * a retry. Applying a result twice changes nothing. Returns the refund of a payment that could not
 * be served; the caller executes it.
 */
export function settleTransfer(
  services: ServerServices,
  transferId: string,
  result: TransferResult,
): Promise<RefundTransfer | null> {
  return runTransaction(services, async (context) => {
    const transfer = await getTransfer(context, transferId);
    if (transfer.state === 'completed') return null;
    if (result.state === 'completed') return completeTransfer(context, transfer);
    if (transfer.state === 'failed') return null;

    if (result.state === 'failed') await failTransfer(context, transfer, result.failureReason ?? null);
    else postponeTransfer(context, transfer);
    return null;
  });
}
