export const BASIS_POINTS_PER_UNIT = 10_000;
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

// Both languages group thousands with a comma.
const integerFormat = new Intl.NumberFormat('en-US');

/** Returns the platform fee on `grossTzs`, rounded half up in integer arithmetic. */
export function calculateFeeTzs(grossTzs: number, feeBasisPoints: number): number {
  return Math.floor((grossTzs * feeBasisPoints + BASIS_POINTS_PER_UNIT / 2) / BASIS_POINTS_PER_UNIT);
}

export function calculateNetTzs(grossTzs: number, feeBasisPoints: number): number {
  return grossTzs - calculateFeeTzs(grossTzs, feeBasisPoints);
}

export interface AmountBreakdown {
  grossTzs: number;
  feeTzs: number;
  netTzs: number;
}

/**
 * Returns the signed ledger change when the retained part of one payment moves from
 * `previousGrossTzs` to `nextGrossTzs`. The fee is recomputed on the retained gross, so a sequence of
 * partial refunds accumulates no rounding error.
 */
export function calculateAmountChange(
  previousGrossTzs: number,
  nextGrossTzs: number,
  feeBasisPoints: number,
): AmountBreakdown {
  const grossTzs = nextGrossTzs - previousGrossTzs;
  const feeTzs =
    calculateFeeTzs(nextGrossTzs, feeBasisPoints) - calculateFeeTzs(previousGrossTzs, feeBasisPoints);
  return { grossTzs, feeTzs, netTzs: grossTzs - feeTzs };
}

/** Formats as `5,000` or `−5,000`. */
export function formatInteger(value: number): string {
  return `${value < 0 ? MINUS_SIGN : ''}${integerFormat.format(Math.abs(value))}`;
}

/** Formats as `+5,000` or `−5,000`. */
export function formatSignedInteger(value: number): string {
  return `${value > 0 ? '+' : ''}${formatInteger(value)}`;
}

/** Formats as `TSh 5,000` or `−TSh 5,000`. The currency never wraps onto its own line. */
export function formatTzs(amountTzs: number): string {
  return `${amountTzs < 0 ? MINUS_SIGN : ''}TSh${NO_BREAK_SPACE}${formatInteger(Math.abs(amountTzs))}`;
}

export function formatFeeRate(feeBasisPoints: number): string {
  return `${feeBasisPoints / 100}%`;
}
