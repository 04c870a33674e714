import { describe, expect, it } from 'vitest';
import { createTextSchema } from './schemas';

describe('createTextSchema', () => {
  it.each([
    ['ab🙂', undefined],
    ['abc🙂', 'bioTooLong'],
  ])('counts an emoji as two characters, as the rules do: %s gives %s', (text, expectedErrorCode) => {
    const schema = createTextSchema(4, { empty: 'bioRequired', tooLong: 'bioTooLong' });

    expect(schema.safeParse(text).error?.issues[0].message).toBe(expectedErrorCode);
  });
});
