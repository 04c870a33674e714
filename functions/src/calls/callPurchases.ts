import { bookingPurchaseHandler } from './bookingPurchase';
import { extensionPurchaseHandler } from './extensionPurchase';

export interface CallPurchaseDetails {
  call: { scheduledAt: Date; minutes: number; ratePerMinTzs: number };
  extension: { minutes: number };
}

export const CALL_PURCHASE_HANDLERS = { call: bookingPurchaseHandler, extension: extensionPurchaseHandler };
