import { tokenize } from 'linkifyjs';

/** Any other scheme could open a local file or start an action in another app. */
const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Splits `text` at its web and e-mail addresses. */
export function splitAtLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: OPENABLE_URL.test(url) ? url : null };
  });
}
