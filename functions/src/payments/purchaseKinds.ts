/** What each kind of purchase stores on its transfer until the payment completes. */
export interface PurchaseDetails {
  question: { body: string };
}

export type PurchaseKind = keyof PurchaseDetails;
