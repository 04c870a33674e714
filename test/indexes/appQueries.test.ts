import { expect, it } from 'vitest';
import { PROJECT_ID } from '../../dev/environment';
import { findMissingIndexes } from '../support/indexes';

// `npm test` runs this last, after the app has made its queries. Each handler test checks its own project.
it('declares an index for every query of the app and its functions', async () => {
  expect(await findMissingIndexes(PROJECT_ID)).toEqual([]);
});
