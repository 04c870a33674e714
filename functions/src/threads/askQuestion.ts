import type { AskQuestionRequest, PurchaseResponse } from '@gwiji/domain';
import { executePurchase } from '../payments/executePurchase';
import { assertExpectedPrice, getBookableExpert } from '../payments/saleChecks';
import type { ServerServices } from '../services/serverServices';
import { getThreadCollection } from './threads';

/** Charges the expert's message rate. The thread is created when the payment completes. */
export function askQuestion(
  services: ServerServices,
  studentId: string,
  request: AskQuestionRequest,
): Promise<PurchaseResponse> {
  const { expertId, expectedPriceTzs, body } = request;

  return executePurchase<'question'>(services, studentId, request, async (context) => {
    const { messageRateTzs } = await getBookableExpert(context, {
      expertId,
      studentId,
      startsAt: context.now,
    });
    assertExpectedPrice(messageRateTzs, expectedPriceTzs);
    return {
      expertId,
      amountTzs: messageRateTzs,
      refId: getThreadCollection(context.firestore).doc().id,
      source: 'question',
      purchaseKind: 'question',
      purchaseDetails: { body },
    };
  });
}
