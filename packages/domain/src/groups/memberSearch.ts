import { normalizeInput } from '../common';

const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036F'`\u02BC\u2018\u2019]/g;
const WORD_SEPARATORS = /[\s.,()-]+/;

// These bound the number of index entries of one membership.
const MAX_TERM_LENGTH = 20;
const MAX_TERM_COUNT = 16;

/** Splits a name or a query into lower-case words without diacritics or apostrophes. */
export function getSearchTerms(text: string): string[] {
  return normalizeInput(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITICS_AND_APOSTROPHES, '')
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '')
    .slice(0, MAX_TERM_COUNT)
    .map((word) => Array.from(word).slice(0, MAX_TERM_LENGTH).join(''));
}

function getPrefixes(term: string): string[] {
  const codePoints = Array.from(term);
  return codePoints.map((_, index) => codePoints.slice(0, index + 1).join(''));
}

/** Firestore has no text search, so a membership stores every prefix of every word of the name. */
export function createNameIndex(studentName: string): { sortName: string; searchPrefixes: string[] } {
  const terms = getSearchTerms(studentName);
  return { sortName: terms.join(' '), searchPrefixes: [...new Set(terms.flatMap(getPrefixes))] };
}

export function matchesSearchTerms(
  { searchPrefixes }: { searchPrefixes: string[] },
  terms: string[],
): boolean {
  return terms.every((term) => searchPrefixes.includes(term));
}
