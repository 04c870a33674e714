import { formatInteger } from '@gwiji/domain';

const SHORTCUT_AMOUNTS_TZS = [2_000, 5_000, 10_000, 20_000, 50_000, 100_000, 200_000, 500_000];
const SHORTCUT_COUNT = 3;

/** Returns the largest round amounts below `availableTzs`. */
export function getShortcutAmounts(availableTzs: number): number[] {
  return SHORTCUT_AMOUNTS_TZS.filter((amountTzs) => amountTzs < availableTzs).slice(-SHORTCUT_COUNT);
}

function groupDigits(text: string): string | null {
  const digits = text.replaceAll(',', '');
  return /^[1-9]\d{0,14}$/.test(digits) ? formatInteger(Number(digits)) : null;
}

/**
 * Keeps the thousands separators right while digits are typed or erased at the end. Separators that the
 * user typed or pasted are left for `parseAmountTzs` to judge.
 */
export function formatAmountEdit(previousText: string, nextText: string): string {
  const isDigitEditAtEnd =
    nextText === previousText.slice(0, -1) || nextText.replace(/\d$/, '') === previousText;
  const canRegroup =
    !nextText.includes(',') || (isDigitEditAtEnd && groupDigits(previousText) === previousText);
  return canRegroup ? (groupDigits(nextText) ?? nextText) : nextText;
}
