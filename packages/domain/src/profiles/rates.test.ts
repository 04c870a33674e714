import { describe, expect, it } from 'vitest';
import { ratesInputSchema } from './rates';

const VALID_INPUT = { messageRateTzs: '5,000/=', callRatePerMinTzs: 'TSh 1 000', minCallMinutes: '10' };

describe('ratesInputSchema', () => {
  it('parses typed rates to integers', () => {
    expect(ratesInputSchema.parse(VALID_INPUT)).toEqual({
      messageRateTzs: 5_000,
      callRatePerMinTzs: 1_000,
      minCallMinutes: 10,
    });
  });

  it.each([
    ['messageRateTzs', '999', 'messageRateOutOfRange'],
    ['messageRateTzs', '500,001', 'messageRateOutOfRange'],
    ['messageRateTzs', '5.000', 'amountAmbiguousSeparator'],
    ['callRatePerMinTzs', '99', 'callRateOutOfRange'],
    ['callRatePerMinTzs', '50,001', 'callRateOutOfRange'],
    ['minCallMinutes', '4', 'minCallMinutesOutOfRange'],
    ['minCallMinutes', '61', 'minCallMinutesOutOfRange'],
  ])('rejects %s of %j with %s', (fieldName, input, errorCode) => {
    const result = ratesInputSchema.safeParse({ ...VALID_INPUT, [fieldName]: input });

    expect(result.error.issues[0].message).toBe(errorCode);
  });
});
