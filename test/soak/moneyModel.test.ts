import { it } from 'vitest';
import { runMoneyModel } from '../money/runMoneyModel';

const FIRST_SEED = Number(process.env.GWIJI_MODEL_SEED ?? 100);
const SEEDS = Array.from({ length: 10 }, (_, index) => FIRST_SEED + index);

it.each(SEEDS)('keeps every money invariant through 500 operations of seed %i', (seed) =>
  runMoneyModel({ seed, operationCount: 500 }),
);
