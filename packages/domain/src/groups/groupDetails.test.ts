import { describe, expect, it } from 'vitest';
import { parseOrThrow } from '../validation';
import { createGroupInputSchema } from './groupDetails';

const INPUT = {
  name: 'ECG',
  subject: 'Cardiology',
  description: 'Daily.',
  monthlyPriceTzs: '5000',
  memberCap: '50',
};
const parseInput = (changes, occupiedSeatCount = 0) =>
  parseOrThrow(createGroupInputSchema(occupiedSeatCount), { ...INPUT, ...changes });

describe('createGroupInputSchema', () => {
  it.each([
    ['monthlyPriceTzs', 'TSh 1,000/=', 1_000],
    ['monthlyPriceTzs', '1,000,000', 1_000_000],
    ['memberCap', ' 2', 2],
    ['memberCap', '500', 500],
  ])('parses %s %j', (field, text, expectedValue) => {
    expect(parseInput({ [field]: text })[field]).toBe(expectedValue);
  });

  it.each([
    ['groupPriceOutOfRange', { monthlyPriceTzs: '999' }],
    ['groupPriceOutOfRange', { monthlyPriceTzs: '1,000,001' }],
    ['memberCapOutOfRange', { memberCap: '1' }],
    ['memberCapOutOfRange', { memberCap: '501' }],
    ['groupNameRequired', { name: '  ' }],
    ['nameTooLong', { name: 'a'.repeat(81) }],
    ['groupDescriptionTooLong', { description: 'a'.repeat(1_001) }],
  ])('reports %s', (errorCode, changes) => {
    expect(() => parseInput(changes)).toThrow(errorCode);
  });

  it('accepts a cap equal to the occupied seats', () => {
    expect(parseInput({}, 50).memberCap).toBe(50);
  });

  it('refuses a cap below the occupied seats', () => {
    expect(() => parseInput({}, 51)).toThrow('memberCapBelowOccupancy');
  });
});
