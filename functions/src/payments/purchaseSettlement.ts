import { DomainError } from '@gwiji/domain';
import type { TransactionContext } from '../runtime/transaction';
import { recordEarningsChange } from '../wallet/ledger';
import { getPurchaseHandler } from './purchaseHandlers';
import { createRefundTransfer } from './refunds';
import type { Settlement } from './settleTransfer';
import { updateTransfer, type CreditTransfer } from './transfers';

/** Delivers the purchase and credits the wallet, or creates a full refund if it can no longer be served. */
export async function completeCredit(
  context: TransactionContext,
  payment: CreditTransfer,
): Promise<Settlement> {
  const handler = getPurchaseHandler(payment.purchaseKind);
  try {
    await handler.fulfillPurchase(context, payment);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    await handler.cancelPurchase?.(context, payment);
    return { transfer: payment, refund: createRefundTransfer(context, payment, payment.amountTzs) };
  }

  updateTransfer(context, payment.id, { isFulfilled: true });
  recordEarningsChange(
    context,
    payment,
    { id: payment.id, type: 'payment' },
    { previousGrossTzs: 0, nextGrossTzs: payment.amountTzs, earnedAt: context.now },
  );
  return { transfer: { ...payment, isFulfilled: true } };
}

export async function failCredit(context: TransactionContext, payment: CreditTransfer): Promise<void> {
  await getPurchaseHandler(payment.purchaseKind).cancelPurchase?.(context, payment);
}
