import { CALL_PURCHASE_HANDLERS } from '../calls/callPurchases';
import { GROUP_PURCHASE_HANDLERS } from '../groups/groupPurchases';
import { questionPurchaseHandler } from '../threads/questionPurchase';
import type { PurchaseHandler } from './purchaseHandler';
import type { PurchaseKind } from './purchaseKinds';

const PURCHASE_HANDLERS: { [Kind in PurchaseKind]: PurchaseHandler<Kind> } = {
  question: questionPurchaseHandler,
  ...CALL_PURCHASE_HANDLERS,
  ...GROUP_PURCHASE_HANDLERS,
};

export function getPurchaseHandler<Kind extends PurchaseKind>(purchaseKind: Kind): PurchaseHandler<Kind> {
  return PURCHASE_HANDLERS[purchaseKind];
}
