import {
  formatTzs,
  PAYOUT_FAILURE_REASONS,
  PAYOUT_NETWORK_NAMES,
  type PayoutDestination,
  type WalletTxn,
  type WithdrawalTxn,
} from '@gwiji/domain';
import type { TFunction } from 'i18next';

const NO_BREAK_SPACE = '\u00A0';

/** Formats as `M-Pesa ••• 456`. The mask never wraps. */
export function formatDestination({ network, maskedAccount }: PayoutDestination, t: TFunction): string {
  const providerName = network ? PAYOUT_NETWORK_NAMES[network] : t('wallet.methods.kinds.card');
  return `${providerName} ${maskedAccount.replace(' ', NO_BREAK_SPACE)}`;
}

export function describeWithdrawalState(
  { state, failureReason, breakdown }: WithdrawalTxn,
  t: TFunction,
): string {
  if (state !== 'failed') return t(`wallet.result.${state}Body`);
  const knownReason = PAYOUT_FAILURE_REASONS.find((reason) => reason === failureReason) ?? 'other';
  const consequence = t('wallet.result.failedBody', { amount: formatTzs(breakdown.grossTzs) });
  return `${t(`wallet.failureReasons.${knownReason}`)} ${consequence}`;
}

export function describeTxn(txn: WalletTxn, t: TFunction): { title: string; detail: string } {
  switch (txn.type) {
    case 'payment':
      return { title: txn.studentName, detail: t(`wallet.sources.${txn.source}`) };
    case 'refund':
      return {
        title: t('wallet.refundTo', { name: txn.studentName }),
        detail: t(`refundReasons.${txn.reason}`),
      };
    case 'withdrawal':
      return {
        title: t('wallet.withdrawalTo', { destination: formatDestination(txn.destination, t) }),
        detail: t('wallet.types.withdrawal'),
      };
    case 'fee':
      return { title: t('wallet.amounts.withdrawalFee'), detail: t('wallet.types.fee') };
    case 'topUp':
      return { title: t('wallet.types.topUp'), detail: t('wallet.topUpOrigin') };
  }
}
