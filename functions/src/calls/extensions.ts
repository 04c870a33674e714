import type { Extension, OpenExtension } from '@gwiji/domain';
import { refundPayment } from '../payments/refunds';
import { getPayment, type RefundTransfer } from '../payments/transfers';
import { defineCollection } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';

export const getExtensionCollection = defineCollection<Extension>('extensions');

export function setExtensionState(
  { firestore, transaction }: TransactionContext,
  extensionId: string,
  state: Extension['state'],
): void {
  transaction.update(getExtensionCollection(firestore).doc(extensionId), { state });
}

/** Declines `extension` and refunds it if it was paid. It reads and then writes. */
export async function declineExtension(
  context: TransactionContext,
  extension: OpenExtension,
): Promise<RefundTransfer[]> {
  const payment = extension.payment && (await getPayment(context, extension.payment.paymentId));
  setExtensionState(context, extension.id, 'declined');
  return payment ? [refundPayment(context, payment, payment.amountTzs, 'extensionNotAccepted')] : [];
}
