import { tokenize } from 'linkifyjs';

/** Any other scheme could open a local file or start an action in another app. */
const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;

/** Every address has a dot before its top-level domain, or a scheme. */
const ADDRESS_HINT = /\.[^\s\d.]|:\/\//;

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Splits `text` at its web and e-mail addresses. */
export function splitAtLinks(text: string): TextSegment[] {
  // The first `tokenize` call builds a state machine of every top-level domain, which delays a chat's first rows.
  if (!ADDRESS_HINT.test(text)) return [{ text, url: null }];
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: OPENABLE_URL.test(url) ? url : null };
  });
}
