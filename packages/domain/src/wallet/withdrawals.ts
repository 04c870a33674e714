import type { AmountBreakdown, WithdrawalFeeBand } from '../common';
import type { ErrorCode } from '../errors';

export const MIN_WITHDRAWAL_TZS = 1_000;

/** The values of `failureReason` that the app explains. Any other value gets a general explanation. */
export const PAYOUT_FAILURE_REASONS = [
  'declinedByProvider',
  'recipientNotFound',
  'walletLimitReached',
] as const;

/** Deducts from `amountTzs` the fee of the highest band that it reaches. `feeBands` may be in any order. */
export function calculateWithdrawal(amountTzs: number, feeBands: WithdrawalFeeBand[]): AmountBreakdown {
  const [band] = feeBands
    .filter(({ minAmountTzs }) => minAmountTzs <= amountTzs)
    .sort((first, second) => second.minAmountTzs - first.minAmountTzs);
  const feeTzs = band?.feeTzs ?? 0;
  return { grossTzs: amountTzs, feeTzs, netTzs: amountTzs - feeTzs };
}

/** Returns why the withdrawal is refused, or null when it is allowed. */
export function getWithdrawalErrorCode(
  { grossTzs, netTzs }: AmountBreakdown,
  availableTzs: number,
): ErrorCode | null {
  if (grossTzs < MIN_WITHDRAWAL_TZS) return 'withdrawalBelowMinimum';
  if (grossTzs > availableTzs) return 'insufficientBalance';
  return netTzs > 0 ? null : 'withdrawalBelowFee';
}
