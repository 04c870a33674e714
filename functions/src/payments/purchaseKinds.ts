import type { Renewal } from '../groups/renewalPurchase';

/** What each kind of purchase stores on its transfer until the payment completes. */
export interface PurchaseDetails {
  question: { body: string };
  call: { scheduledAt: Date; minutes: number; ratePerMinTzs: number };
  extension: { minutes: number };
  membership: null;
  renewal: Renewal;
}

export type PurchaseKind = keyof PurchaseDetails;
