import {
  DomainError,
  EXTENSION_WINDOW_SECONDS,
  getPaidEndAt,
  getPaidMinutes,
  getSecondsUntil,
  type LiveCall,
  type PurchaseResponse,
  type RequestExtensionRequest,
} from '@gwiji/domain';
import { executePurchase, getPaymentId } from '../payments/executePurchase';
import { assertExpectedPrice, assertNotBlocked } from '../payments/saleChecks';
import { awaitReads, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { assertCallLive, assertParticipant, getCall, saveOpenCall } from './calls';
import { getExtensionCollection } from './extensions';
import { assertTimeFree } from './reservations';

/** An extension continues existing work, so a pause or the end of the opening hours does not refuse it. */
async function assertExtendable(context: TransactionContext, call: LiveCall, minutes: number): Promise<void> {
  const { id: callId, expertId, studentId, scheduledAt, openExtension } = call;
  const remainingSeconds = getSecondsUntil(getPaidEndAt(call), context.now);
  if (remainingSeconds > EXTENSION_WINDOW_SECONDS) {
    throw new DomainError(
      'extensionTooEarly',
      `Call ${callId} has ${remainingSeconds} s remaining; expected at most ${EXTENSION_WINDOW_SECONDS}.`,
    );
  }
  if (openExtension) {
    throw new DomainError('extensionAlreadyOpen', `Call ${callId} has open extension ${openExtension.id}.`);
  }
  await awaitReads([
    assertNotBlocked(context, expertId, studentId),
    assertTimeFree(context, { callId, expertId, scheduledAt, minutes: getPaidMinutes(call) + minutes }),
  ]);
}

/** Charges `minutes` at the booked rate. They are added when the expert accepts the paid extension. */
export function requestExtension(
  services: ServerServices,
  studentId: string,
  request: RequestExtensionRequest,
): Promise<PurchaseResponse> {
  const { callId, minutes, expectedPriceTzs, requestId } = request;

  return executePurchase<'extension'>(services, studentId, request, async (context) => {
    const call = await getCall(context, callId);
    assertParticipant(call, studentId);
    assertCallLive(call, context.now);
    const { expertId, ratePerMinTzs } = call;
    const amountTzs = minutes * ratePerMinTzs;
    assertExpectedPrice(amountTzs, expectedPriceTzs);
    await assertExtendable(context, call, minutes);

    const id = getPaymentId(studentId, requestId);
    context.transaction.create(getExtensionCollection(context.firestore).doc(id), {
      id,
      callId,
      expertId,
      studentId,
      minutes,
      state: 'requested',
      createdAt: context.now,
    });
    saveOpenCall(context, { ...call, openExtension: { id, minutes, payment: null } });
    return {
      expertId,
      amountTzs,
      refId: callId,
      source: 'call',
      purchaseKind: 'extension',
      purchaseDetails: { minutes },
    };
  });
}
