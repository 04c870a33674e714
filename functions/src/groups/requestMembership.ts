import type { PurchaseResponse, RequestMembershipRequest } from '@gwiji/domain';
import { executePurchase } from '../payments/executePurchase';
import { assertExpectedPrice } from '../payments/saleChecks';
import type { ServerServices } from '../services/serverServices';
import { checkJoinAllowed } from './membershipPurchase';

/** Charges the first month. The request takes a seat when the payment completes. */
export function requestMembership(
  services: ServerServices,
  studentId: string,
  request: RequestMembershipRequest,
): Promise<PurchaseResponse> {
  const { groupId, expectedPriceTzs } = request;

  return executePurchase<'membership'>(services, studentId, request, async (context) => {
    const { group } = await checkJoinAllowed(context, { groupId, studentId, orderedAt: context.now });
    assertExpectedPrice(group.monthlyPriceTzs, expectedPriceTzs);
    return {
      expertId: group.expertId,
      amountTzs: group.monthlyPriceTzs,
      refId: groupId,
      source: 'group',
      purchaseKind: 'membership',
      purchaseDetails: null,
    };
  });
}
