import { DomainError } from '@gwiji/domain';
import type { TransactionContext } from '../runtime/transaction';
import { recordEarningsChange } from '../wallet/ledger';
import { getPurchaseHandler } from './purchaseHandlers';
import { createRefundTransfer } from './refunds';
import { getPayment, updateTransfer, type CreditTransfer, type RefundTransfer } from './transfers';

/** Delivers the purchase and credits the wallet, or returns a full refund if it can no longer be served. */
export async function completeCredit(
  context: TransactionContext,
  payment: CreditTransfer,
): Promise<RefundTransfer | null> {
  const handler = getPurchaseHandler(payment.purchaseKind);
  try {
    await handler.fulfillPurchase(context, payment);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    await handler.cancelPurchase?.(context, payment);
    return createRefundTransfer(context, payment, payment.amountTzs);
  }

  updateTransfer(context, payment.id, { isFulfilled: true });
  recordEarningsChange(
    context,
    payment,
    { id: payment.id, type: 'payment' },
    { previousGrossTzs: 0, nextGrossTzs: payment.amountTzs, earnedAt: context.now },
  );
  return null;
}

export async function failCredit(context: TransactionContext, payment: CreditTransfer): Promise<void> {
  await getPurchaseHandler(payment.purchaseKind).cancelPurchase?.(context, payment);
}

export async function completeRefund(context: TransactionContext, refund: RefundTransfer): Promise<void> {
  const payment = await getPayment(context, refund.paymentId);
  if (payment.isFulfilled) await getPurchaseHandler(payment.purchaseKind).confirmRefund?.(context, payment);
}
