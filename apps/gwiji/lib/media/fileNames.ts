import { EXTENSIONS_BY_CONTENT_TYPE, type MediaDetails } from '@gwiji/domain';

const MAX_STORED_NAME_LENGTH = 100;

/**
 * Returns a name that is safe as one path segment. Players and other apps choose a decoder by the
 * extension, so a long name keeps its end.
 */
export function buildStoredFileName({ fileName, contentType = 'image/jpeg' }: Partial<MediaDetails>): string {
  if (!fileName) return `media.${EXTENSIONS_BY_CONTENT_TYPE.get(contentType) ?? 'bin'}`;
  return fileName.slice(-MAX_STORED_NAME_LENGTH).replace(/^\.|[^\w.-]/g, '_');
}
