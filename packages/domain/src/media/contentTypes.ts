import type { MediaScope } from './objectPaths';

/** The content types of photos, voice notes and clips. */
export const EXTENSIONS_BY_CONTENT_TYPE = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['audio/mp4', 'm4a'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/3gpp', '3gp'],
  ['video/webm', 'webm'],
]);

const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png'];
const ANY_CONTENT_TYPE = /^[a-z]{1,20}\/[\w.+-]{1,100}$/;

export function isContentTypeAllowed(scope: MediaScope, contentType: string): boolean {
  switch (scope) {
    case 'profilePhotos':
      return IMAGE_CONTENT_TYPES.includes(contentType);
    case 'credentials':
      return [...IMAGE_CONTENT_TYPES, 'application/pdf'].includes(contentType);
    case 'threads':
      return EXTENSIONS_BY_CONTENT_TYPE.has(contentType);
    case 'groups':
      return ANY_CONTENT_TYPE.test(contentType);
  }
}
