import type { EarningsSource, PayoutKind, SettlementState, WalletTxn, WalletTxnType } from '@gwiji/domain';
import type { ColorName } from '../../constants/theme';
import type { IconName } from '../common/ThemedIcon';

interface Appearance {
  icon: IconName;
  color: ColorName;
}

export const PAYOUT_KIND_APPEARANCE: Record<PayoutKind, Appearance> = {
  mobileMoney: { icon: 'cellphone', color: 'danger' },
  bank: { icon: 'bank-outline', color: 'success' },
  card: { icon: 'credit-card-outline', color: 'info' },
};

export const STATE_APPEARANCE: Record<SettlementState, Appearance> = {
  pending: { icon: 'clock-outline', color: 'accentText' },
  completed: { icon: 'check', color: 'success' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
};

const TXN_APPEARANCE: Record<Exclude<WalletTxnType, 'payment'> | EarningsSource, Appearance> = {
  question: { icon: 'message-text-outline', color: 'success' },
  call: { icon: 'video-outline', color: 'success' },
  group: { icon: 'account-group-outline', color: 'success' },
  refund: { icon: 'arrow-u-left-top', color: 'danger' },
  withdrawal: { icon: 'arrow-top-right', color: 'info' },
  fee: { icon: 'receipt-text-outline', color: 'textSecondary' },
  topUp: { icon: 'wallet-plus-outline', color: 'accentText' },
};

export function getTxnAppearance(txn: WalletTxn): Appearance {
  return TXN_APPEARANCE[txn.type === 'payment' ? txn.source : txn.type];
}
