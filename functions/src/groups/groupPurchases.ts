export type GroupPurchaseDetails = Record<never, never>;

export const GROUP_PURCHASE_HANDLERS = {};
