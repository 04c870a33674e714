const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DASH_CHARACTERS = /[\u2010-\u2015\u2212]/g;

/**
 * Makes pasted text equal to typed text. Contacts and chat apps add direction marks, non-breaking
 * spaces, typographic dashes and full-width digits.
 */
export function normalizeInput(input: string): string {
  return input.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(DASH_CHARACTERS, '-').trim();
}

/** Returns at most `maxLength` code points of `text` on one line. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' ').trim());
  return codePoints.length <= maxLength
    ? codePoints.join('')
    : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
