import type { TransactionContext } from '../runtime/transaction';
import type { PurchaseKind } from './purchaseKinds';
import type { CreditTransfer } from './transfers';

/**
 * Connects one kind of purchase to the payment core. Each method runs first in the settlement
 * transaction, so it may read and then write.
 */
export interface PurchaseHandler<Kind extends PurchaseKind> {
  /**
   * Delivers a paid purchase. If it can no longer be served, this throws a DomainError before its first
   * write; the student is then refunded and the wallet is untouched.
   */
  fulfillPurchase(context: TransactionContext, payment: CreditTransfer<Kind>): Promise<void>;
  /** Runs when the payment failed, or completed and could not be served. */
  cancelPurchase?(context: TransactionContext, payment: CreditTransfer<Kind>): Promise<void>;
  /** Runs when the gateway confirms a refund of a fulfilled purchase. */
  confirmRefund?(context: TransactionContext, payment: CreditTransfer<Kind>): Promise<void>;
}
