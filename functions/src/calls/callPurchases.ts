export type CallPurchaseDetails = Record<never, never>;

export const CALL_PURCHASE_HANDLERS = {};
