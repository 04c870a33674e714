import { describe, expect, it } from 'vitest';
import { parseSignInCode } from './signInCode';

describe('parseSignInCode', () => {
  it.each([
    '123456',
    '123 456',
    '123-456',
    ' 123456\n',
    '123456 is your Gwiji code. It expires in 10 minutes.',
  ])('parses %j as 123456', (input) => {
    expect(parseSignInCode(input)).toEqual({ ok: true, value: '123456' });
  });

  it('keeps leading zeros', () => {
    expect(parseSignInCode('001 234')).toEqual({ ok: true, value: '001234' });
  });

  it.each(['', '12345', '1234567', '123456 or 654321'])('rejects %j', (input) => {
    expect(parseSignInCode(input)).toEqual({ ok: false, errorCode: 'codeInvalid' });
  });
});
