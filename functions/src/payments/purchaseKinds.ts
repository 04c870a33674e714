import type { CallPurchaseDetails } from '../calls/callPurchases';
import type { GroupPurchaseDetails } from '../groups/groupPurchases';

/** What each kind of purchase stores on its transfer until the payment completes. */
export interface PurchaseDetails extends CallPurchaseDetails, GroupPurchaseDetails {
  question: { body: string };
}

export type PurchaseKind = keyof PurchaseDetails;
