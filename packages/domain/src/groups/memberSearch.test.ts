import { describe, expect, it } from 'vitest';
import { createNameIndex, getSearchTerms, matchesSearchTerms } from './memberSearch';

const matchesName = (query, name) => matchesSearchTerms(createNameIndex(name), getSearchTerms(query));

describe('member search', () => {
  it.each([
    ['KIMARO', 'Neema Kimaro'],
    [' kim ', 'Neema Kimaro'],
    ['kimaro, nee', 'Neema John Kimaro'],
    ['\u202ANeema\u00A0K\u202C', 'Neema Kimaro'],
    ['ngwandu', 'Juma Ng’wandu'],
    ["Ng'w", 'Juma Ng’wandu'],
    ['zoe', 'Zoë Said'],
    ['mushi', 'Asha Omari-Mushi'],
  ])('finds %j in %j', (query, name) => {
    expect(matchesName(query, name)).toBe(true);
  });

  it('needs every word of the query', () => {
    expect(matchesName('Neema Said', 'Neema Kimaro')).toBe(false);
  });
});
