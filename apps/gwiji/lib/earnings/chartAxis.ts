import type { TFunction } from 'i18next';

const MIN_STEP_TZS = 1_000;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the smallest round amount whose double is at least `maxAmountTzs`. */
export function getAxisStepTzs(maxAmountTzs: number): number {
  const minStepTzs = Math.max(MIN_STEP_TZS, maxAmountTzs / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStepTzs));
  return magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStepTzs) ?? 10);
}

/** Formats a round amount as `30k` or `1.5M`. Hermes has no compact number notation. */
export function formatAxisAmount(amountTzs: number, t: TFunction): string {
  if (amountTzs >= 1_000_000) return t('earnings.axisMillions', { value: amountTzs / 1_000_000 });
  return amountTzs > 0 ? t('earnings.axisThousands', { value: amountTzs / 1_000 }) : '0';
}
