import { bookingPurchaseHandler } from '../calls/bookingPurchase';
import { extensionPurchaseHandler } from '../calls/extensionPurchase';
import { membershipPurchaseHandler } from '../groups/membershipPurchase';
import { renewalPurchaseHandler } from '../groups/renewalPurchase';
import { questionPurchaseHandler } from '../threads/questionPurchase';
import type { PurchaseHandler } from './purchaseHandler';
import type { PurchaseKind } from './purchaseKinds';

const PURCHASE_HANDLERS: { [Kind in PurchaseKind]: PurchaseHandler<Kind> } = {
  question: questionPurchaseHandler,
  call: bookingPurchaseHandler,
  extension: extensionPurchaseHandler,
  membership: membershipPurchaseHandler,
  renewal: renewalPurchaseHandler,
};

export function getPurchaseHandler<Kind extends PurchaseKind>(purchaseKind: Kind): PurchaseHandler<Kind> {
  return PURCHASE_HANDLERS[purchaseKind];
}
