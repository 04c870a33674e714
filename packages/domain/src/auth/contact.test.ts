import { describe, expect, it } from 'vitest';
import { formatContact, parseContact } from './contact';

describe('parseContact', () => {
  it.each([
    '0754 123 456',
    '754123456',
    '255754123456',
    '+255 754-123-456',
    '+255 (0)754 123 456',
    '00255754123456',
    '\u202A+255\u00A0754\u2011123\u2011456\u202C',
    'tel:+255754123456',
    '(0754) 123.456',
  ])('parses %j as +255754123456', (input) => {
    expect(parseContact(input)).toEqual({ ok: true, value: { kind: 'phone', address: '+255754123456' } });
  });

  it.each([
    ' Amina@Example.COM ',
    'Amina M <amina@example.com>',
    'mailto:amina@example.com',
    '\u200Bamina@example.com',
  ])('parses %j as amina@example.com', (input) => {
    expect(parseContact(input)).toEqual({ ok: true, value: { kind: 'email', address: 'amina@example.com' } });
  });

  it.each([
    ['', 'contactRequired'],
    ['0754 123 45', 'phoneInvalid'],
    ['022 212 3456', 'phoneInvalid'],
    ['+254 712 345 678', 'phoneNotTanzanian'],
    ['amina@example', 'emailInvalid'],
    ['amina.example.com', 'emailInvalid'],
    ['amina@example.com\nBcc: juma@example.com', 'emailInvalid'],
  ])('rejects %j with %s', (input, errorCode) => {
    expect(parseContact(input)).toEqual({ ok: false, errorCode });
  });
});

describe('formatContact', () => {
  it('groups a phone number in threes', () => {
    expect(formatContact({ kind: 'phone', address: '+255754123456' })).toBe('+255 754 123 456');
  });
});
