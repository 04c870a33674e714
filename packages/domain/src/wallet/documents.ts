import type { CallRefundReason } from '../calls';
import type { AmountBreakdown } from '../common';
import type { GroupRefundReason } from '../groups';
import type { QuestionRefundReason } from '../threads';
import type { PayoutDestination } from './payoutMethods';

export const EARNINGS_SOURCES = ['question', 'call', 'group'] as const;
export type EarningsSource = (typeof EARNINGS_SOURCES)[number];
export type SettlementState = 'pending' | 'completed' | 'failed';
export type RefundReason = QuestionRefundReason | CallRefundReason | GroupRefundReason;

export interface Wallet {
  id: string;
  /** Sum of `amountTzs` over completed rows. Negative after a refund that exceeds the balance. */
  balanceTzs: number;
  /** Sum of `amountTzs` over pending rows; zero or negative. */
  pendingTzs: number;
}

export function getAvailableTzs({ balanceTzs, pendingTzs }: Wallet): number {
  return balanceTzs + pendingTzs;
}

interface WalletTxnBase {
  /** For a payment, refund or withdrawal, also the reference that the payment service knows. */
  id: string;
  expertId: string;
  /** Signed change of the wallet. */
  amountTzs: number;
  /** Id of the thread, call, group, withdrawal or top-up that caused the row. */
  refId: string;
  state: SettlementState;
  createdAt: Date;
  settledAt: Date | null;
}

/** `grossTzs` and `feeTzs` have the sign of `amountTzs`, which is their difference. */
interface EarningsTxnBase extends WalletTxnBase {
  source: EarningsSource;
  studentName: string;
  grossTzs: number;
  feeTzs: number;
  feeBasisPoints: number;
  /** Settlement time of the payment; it selects the day of the earnings totals. */
  earnedAt: Date;
}

export interface PaymentTxn extends EarningsTxnBase {
  type: 'payment';
}

export interface RefundTxn extends EarningsTxnBase {
  type: 'refund';
  reason: RefundReason;
}

/** A withdrawal has one `withdrawal` row and, unless it is free, one `fee` row. They settle together. */
export interface WithdrawalTxn extends WalletTxnBase {
  type: 'withdrawal' | 'fee';
  /** Lets the app find the withdrawal of a request whose response was lost. */
  requestId: string;
  /** Unsigned amounts of the whole withdrawal: entered, charged and received. */
  breakdown: AmountBreakdown;
  destination: PayoutDestination;
  failureReason: string | null;
}

export interface TopUpTxn extends WalletTxnBase {
  type: 'topUp';
}

export type WalletTxn = PaymentTxn | RefundTxn | WithdrawalTxn | TopUpTxn;
export type WalletTxnType = WalletTxn['type'];

/** One expert's earnings in one East Africa month. Its id is `{expertId}_{month}`. */
export interface EarningsTotals {
  id: string;
  expertId: string;
  /** `YYYY-MM`. */
  month: string;
  /** Keyed by `YYYY-MM-DD`. */
  days: Record<string, Partial<Record<EarningsSource, AmountBreakdown>>>;
}
