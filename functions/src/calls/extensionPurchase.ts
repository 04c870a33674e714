import { DomainError } from '@gwiji/domain';
import type { PurchaseHandler } from '../payments/purchaseHandler';
import { createCallPayment } from './callPayments';
import { assertCallLive, getCall, saveOpenCall } from './calls';
import { setExtensionState } from './extensions';

export const extensionPurchaseHandler: PurchaseHandler<'extension'> = {
  async fulfillPurchase(context, payment) {
    const call = await getCall(context, payment.refId);
    assertCallLive(call, context.now);
    if (call.openExtension?.id !== payment.id) {
      throw new DomainError('extensionClosed', `Extension ${payment.id} is not open on call ${call.id}.`);
    }
    setExtensionState(context, payment.id, 'paid');
    saveOpenCall(context, {
      ...call,
      openExtension: { ...call.openExtension, payment: createCallPayment(payment) },
    });
  },

  async cancelPurchase(context, payment) {
    const call = await getCall(context, payment.refId);
    if (call.openExtension?.id !== payment.id) return;
    setExtensionState(context, payment.id, 'declined');
    saveOpenCall(context, { ...call, openExtension: null });
  },
};
