import { DomainError, type BookCallRequest, type PurchaseResponse } from '@gwiji/domain';
import { executePurchase } from '../payments/executePurchase';
import { assertExpectedPrice, getBookableExpert, type Sale } from '../payments/saleChecks';
import { awaitReads, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getCallCollection } from './calls';
import { assertTimeFree, resolveScheduledAt } from './reservations';

/** Returns the rate per minute, or throws the reason why the expert does not sell `minutes` at that price. */
async function getBookableRateTzs(
  context: TransactionContext,
  sale: Sale,
  { minutes, expectedPriceTzs }: BookCallRequest,
): Promise<number> {
  const { callRatePerMinTzs, minCallMinutes } = await getBookableExpert(context, sale);
  if (minutes < minCallMinutes) {
    throw new DomainError('callTooShort', `minutes is ${minutes}; expected at least ${minCallMinutes}.`, {
      minCallMinutes,
    });
  }
  assertExpectedPrice(minutes * callRatePerMinTzs, expectedPriceTzs);
  return callRatePerMinTzs;
}

/** Charges `minutes` at the expert's rate. The call is created when the payment completes. */
export function bookCall(
  services: ServerServices,
  studentId: string,
  request: BookCallRequest,
): Promise<PurchaseResponse> {
  const { expertId, minutes } = request;

  return executePurchase<'call'>(services, studentId, request, async (context) => {
    const callId = getCallCollection(context.firestore).doc().id;
    const scheduledAt = resolveScheduledAt(new Date(request.scheduledAt ?? context.now), context.now);
    const [ratePerMinTzs] = await awaitReads([
      getBookableRateTzs(context, { expertId, studentId, startsAt: scheduledAt }, request),
      assertTimeFree(context, { callId, expertId, scheduledAt, minutes }),
    ]);

    return {
      expertId,
      amountTzs: minutes * ratePerMinTzs,
      refId: callId,
      source: 'call',
      purchaseKind: 'call',
      purchaseDetails: { scheduledAt, minutes, ratePerMinTzs },
    };
  });
}
