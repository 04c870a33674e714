import type { CallPayment } from '@gwiji/domain';
import type { CreditTransfer } from '../payments/transfers';

export function createCallPayment(payment: CreditTransfer<'call' | 'extension'>): CallPayment {
  const { id: paymentId, amountTzs, feeBasisPoints, purchaseDetails } = payment;
  return { paymentId, minutes: purchaseDetails.minutes, amountTzs, feeBasisPoints };
}
