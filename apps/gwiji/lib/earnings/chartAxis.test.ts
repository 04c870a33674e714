import { getAxisStepTzs } from './chartAxis';

it.each([
  [0, 1_000],
  [4_250, 2_500],
  [55_000, 30_000],
  [170_000, 100_000],
  [12_345_678, 8_000_000],
])('gives a maximum of %i an axis step of %i', (maxAmountTzs, expectedStepTzs) => {
  expect(getAxisStepTzs(maxAmountTzs)).toBe(expectedStepTzs);
});
