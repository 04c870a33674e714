import { membershipPurchaseHandler } from './membershipPurchase';
import { renewalPurchaseHandler, type Renewal } from './renewalPurchase';

/** The `refId` of both kinds is the group id. */
export interface GroupPurchaseDetails {
  membership: null;
  renewal: Renewal;
}

export const GROUP_PURCHASE_HANDLERS = {
  membership: membershipPurchaseHandler,
  renewal: renewalPurchaseHandler,
};
