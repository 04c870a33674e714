import { randomUUID } from 'node:crypto';
import { savePayoutMethod } from '../../functions/src/wallet/savePayoutMethod';
import { deliverPaymentEvent } from './paymentEvents';
import { getDocument } from './testServices';

export const MPESA_ACCOUNT = {
  kind: 'mobileMoney',
  network: 'mpesa',
  accountNumber: '+255754123456',
  label: '',
};

export async function createPayoutMethod(services, expertId, overrides = {}) {
  return (await savePayoutMethod(services, expertId, { ...MPESA_ACCOUNT, ...overrides })).payoutMethodId;
}

export function buildTopUpEvent(expertId, amountTzs) {
  return { type: 'topUp', topUpId: randomUUID(), expertId, amountTzs };
}

export function topUpWallet(services, expertId, amountTzs) {
  return deliverPaymentEvent(services, buildTopUpEvent(expertId, amountTzs));
}

export function buildWithdrawalRequest(payoutMethodId, amountTzs, expectedFeeTzs = 0) {
  return { requestId: randomUUID(), payoutMethodId, amountTzs, expectedFeeTzs };
}

export function setWithdrawalFeeBands({ firestore }, withdrawalFeeBands) {
  return firestore.doc('config/platform').set({ withdrawalFeeBands }, { merge: true });
}

export async function getWalletAmounts(services, expertId) {
  const { balanceTzs = 0, pendingTzs = 0 } = (await getDocument(services, `wallets/${expertId}`)) ?? {};
  return { balanceTzs, pendingTzs };
}
