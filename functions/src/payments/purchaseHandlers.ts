import { questionPurchaseHandler } from '../threads/questionPurchase';
import type { PurchaseHandler } from './purchaseHandler';
import type { PurchaseKind } from './purchaseKinds';

const PURCHASE_HANDLERS: { [Kind in PurchaseKind]: PurchaseHandler<Kind> } = {
  question: questionPurchaseHandler,
};

export function getPurchaseHandler<Kind extends PurchaseKind>(purchaseKind: Kind): PurchaseHandler<Kind> {
  return PURCHASE_HANDLERS[purchaseKind];
}
