import { it } from 'vitest';
import { runMoneyModel } from '../money/runMoneyModel';

const TIMEOUT_MS = 300_000;

it.each([1, 2])(
  'keeps every money invariant through 100 operations of seed %i',
  (seed) => runMoneyModel({ seed, operationCount: 100 }),
  TIMEOUT_MS,
);
