import { createInputSchema, type ParseResult } from './parseResult';
import { normalizeInput } from './text';

const CURRENCY_PREFIX = /^(?:tzs|shilingi|t?shs?)\.? ?/;
const CURRENCY_SUFFIX = / ?(?:\/ ?[=-]|=)? ?(?:tzs|shilingi|t?shs?\.?)?$/;
const UNGROUPED_DIGITS = /^\d+$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:(?:, ?| )\d{3})+$/;

/** Parses whole shillings as people write them, such as `Tshs. 5,000/=`. Ambiguous input is an error. */
export function parseAmountTzs(input: string): ParseResult<number> {
  const numberText = normalizeInput(input)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
  if (numberText === '') return { ok: false, errorCode: 'amountRequired' };
  if (numberText.startsWith('-')) return { ok: false, errorCode: 'amountNegative' };
  if (!/^\d[\d,. ]*$/.test(numberText)) return { ok: false, errorCode: 'amountInvalid' };

  const [integerText = '', fractionText = '', ...extraParts] = numberText.split('.');
  const hasValidGrouping = UNGROUPED_DIGITS.test(integerText) || GROUPED_DIGITS.test(integerText);
  if (!hasValidGrouping || extraParts.length > 0 || !/^\d{0,2}$/.test(fractionText)) {
    return { ok: false, errorCode: 'amountAmbiguousSeparator' };
  }
  if (Number(fractionText) !== 0) return { ok: false, errorCode: 'amountFractional' };

  const value = Number(integerText.replace(/\D/g, ''));
  return Number.isSafeInteger(value) ? { ok: true, value } : { ok: false, errorCode: 'amountInvalid' };
}

/** Parses a non-negative count, such as minutes or members. */
export function parseWholeNumber(input: string): ParseResult<number> {
  const numberText = normalizeInput(input);
  if (numberText === '') return { ok: false, errorCode: 'numberRequired' };
  if (!/^\d{1,15}$/.test(numberText)) return { ok: false, errorCode: 'numberInvalid' };
  return { ok: true, value: Number(numberText) };
}

export const amountInputSchema = createInputSchema(parseAmountTzs);
export const wholeNumberInputSchema = createInputSchema(parseWholeNumber);
