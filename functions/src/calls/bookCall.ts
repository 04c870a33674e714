import { DomainError, type BookCallRequest, type PurchaseResponse } from '@gwiji/domain';
import { executePurchase } from '../payments/executePurchase';
import { assertExpectedPrice, getBookableExpert } from '../payments/saleChecks';
import type { ServerServices } from '../services/serverServices';
import { getCallCollection } from './calls';
import { assertTimeFree, resolveScheduledAt } from './reservations';

/** Charges `minutes` at the expert's rate. The call is created when the payment completes. */
export function bookCall(
  services: ServerServices,
  studentId: string,
  request: BookCallRequest,
): Promise<PurchaseResponse> {
  const { expertId, minutes, expectedPriceTzs } = request;

  return executePurchase<'call'>(services, studentId, request, async (context) => {
    const scheduledAt = resolveScheduledAt(new Date(request.scheduledAt ?? context.now), context.now);
    const { callRatePerMinTzs, minCallMinutes } = await getBookableExpert(context, {
      expertId,
      studentId,
      startsAt: scheduledAt,
    });
    if (minutes < minCallMinutes) {
      throw new DomainError('callTooShort', `minutes is ${minutes}; expected at least ${minCallMinutes}.`, {
        minCallMinutes,
      });
    }
    const amountTzs = minutes * callRatePerMinTzs;
    assertExpectedPrice(amountTzs, expectedPriceTzs);
    const callId = getCallCollection(context.firestore).doc().id;
    await assertTimeFree(context, { callId, expertId, scheduledAt, minutes });

    return {
      expertId,
      amountTzs,
      refId: callId,
      source: 'call',
      purchaseKind: 'call',
      purchaseDetails: { scheduledAt, minutes, ratePerMinTzs: callRatePerMinTzs },
    };
  });
}
