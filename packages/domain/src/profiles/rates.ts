import { z } from 'zod';
import { amountInputSchema, createRangeSchema, wholeNumberInputSchema, type IntegerRange } from '../common';

export const MESSAGE_RATE_TZS: IntegerRange = { min: 1_000, max: 500_000 };
export const CALL_RATE_PER_MIN_TZS: IntegerRange = { min: 100, max: 50_000 };
export const MIN_CALL_MINUTES: IntegerRange = { min: 5, max: 60 };

export const ratesSchema = z.object({
  messageRateTzs: createRangeSchema(MESSAGE_RATE_TZS, 'messageRateOutOfRange'),
  callRatePerMinTzs: createRangeSchema(CALL_RATE_PER_MIN_TZS, 'callRateOutOfRange'),
  minCallMinutes: createRangeSchema(MIN_CALL_MINUTES, 'minCallMinutesOutOfRange'),
});
export type Rates = z.output<typeof ratesSchema>;

/** Parses rates from form text and applies `ratesSchema`. */
export const ratesInputSchema = z.object({
  messageRateTzs: amountInputSchema.pipe(ratesSchema.shape.messageRateTzs),
  callRatePerMinTzs: amountInputSchema.pipe(ratesSchema.shape.callRatePerMinTzs),
  minCallMinutes: wholeNumberInputSchema.pipe(ratesSchema.shape.minCallMinutes),
});
export type RatesInput = z.input<typeof ratesInputSchema>;

/** The suggestion that a new profile starts with. */
export const DEFAULT_RATES: Rates = { messageRateTzs: 5_000, callRatePerMinTzs: 1_000, minCallMinutes: 10 };
