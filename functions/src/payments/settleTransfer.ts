import * as logger from 'firebase-functions/logger';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { TransferResult } from '../services/paymentsGateway';
import type { ServerServices } from '../services/serverServices';
import { settleWithdrawal } from '../wallet/ledger';
import { completeCredit, failCredit } from './purchaseSettlement';
import { completeRefund } from './refundSettlement';
import {
  getNextAttemptAt,
  getTransfer,
  isTransferDue,
  postponeTransfer,
  updateTransfer,
  type PaymentTransfer,
  type RefundTransfer,
} from './transfers';

export interface Settlement {
  /** The transfer with its new state. */
  transfer: PaymentTransfer;
  /** The refund of a payment that could not be served. The caller executes it. */
  refund?: RefundTransfer;
}

async function applyCompletion(context: TransactionContext, transfer: PaymentTransfer): Promise<Settlement> {
  switch (transfer.operation) {
    case 'credit':
      return completeCredit(context, transfer);
    case 'refund':
      await completeRefund(context, transfer);
      return { transfer };
    case 'payout':
      settleWithdrawal(context, transfer, { state: 'completed', failureReason: null });
      return { transfer };
  }
}

async function completeTransfer(context: TransactionContext, transfer: PaymentTransfer): Promise<Settlement> {
  // The money moved, so the result is recorded although it contradicts the earlier one.
  if (transfer.state === 'failed')
    logger.error(`Transfer ${transfer.id} completed after the gateway reported it failed.`);

  const settlement = await applyCompletion(context, transfer);
  const progress = {
    state: 'completed',
    failureReason: null,
    settledAt: context.now,
    nextAttemptAt: null,
  } as const;
  updateTransfer(context, transfer.id, progress);
  return { ...settlement, transfer: { ...settlement.transfer, ...progress } };
}

async function failTransfer(
  context: TransactionContext,
  transfer: PaymentTransfer,
  failureReason: string | null,
): Promise<Settlement> {
  if (transfer.operation === 'credit') await failCredit(context, transfer);
  if (transfer.operation === 'payout')
    settleWithdrawal(context, transfer, { state: 'failed', failureReason });

  // The student is still owed a failed refund; `retryRefund` replaces it at `nextAttemptAt`.
  const nextAttemptAt =
    transfer.operation === 'refund' ? getNextAttemptAt(context.now, transfer.retryCount) : null;
  const progress = { state: 'failed', failureReason, settledAt: context.now, nextAttemptAt } as const;
  updateTransfer(context, transfer.id, progress);
  return { transfer: { ...transfer, ...progress } };
}

/**
 * The only function that applies a gateway result, whether it comes from a direct answer, a callback or
 * a retry. Applying a result twice changes nothing.
 */
export function settleTransfer(
  services: ServerServices,
  transferId: string,
  result: TransferResult,
): Promise<Settlement> {
  return runTransaction(services, async (context) => {
    const transfer = await getTransfer(context, transferId);
    if (transfer.state === 'completed') return { transfer };
    if (result.state === 'completed') return completeTransfer(context, transfer);
    if (transfer.state !== 'pending') return { transfer };
    if (result.state === 'failed') return failTransfer(context, transfer, result.failureReason ?? null);

    // Only a due transfer is postponed, so repeated `pending` results cannot delay its retry indefinitely.
    if (isTransferDue(transfer, context.now)) postponeTransfer(context, transfer);
    return { transfer };
  });
}
