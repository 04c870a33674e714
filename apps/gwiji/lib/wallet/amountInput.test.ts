import { formatAmountEdit, getShortcutAmounts } from './amountInput';

describe('formatAmountEdit', () => {
  it.each([
    ['500', '5000', '5,000'],
    ['5,000', '5,0000', '50,000'],
    ['50,000', '50,00', '5,000'],
    ['', '25000', '25,000'],
  ])('regroups the edit from "%s" to "%s" as "%s"', (previousText, nextText, expectedText) => {
    expect(formatAmountEdit(previousText, nextText)).toBe(expectedText);
  });

  it.each([
    ['5', '5,'],
    ['5,', '5,5'],
    ['5,000', '500,00'],
    ['5', ''],
    ['', 'TSh 5,000/='],
    ['5.00', '5.000'],
  ])('leaves the edit from "%s" to "%s"', (previousText, nextText) => {
    expect(formatAmountEdit(previousText, nextText)).toBe(nextText);
  });
});

describe('getShortcutAmounts', () => {
  it.each([
    [186_250, [20_000, 50_000, 100_000]],
    [5_000, [2_000]],
    [-4_250, []],
  ])('offers for %i the amounts %j', (availableTzs, expectedAmounts) => {
    expect(getShortcutAmounts(availableTzs)).toEqual(expectedAmounts);
  });
});
