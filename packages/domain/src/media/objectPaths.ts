import { z } from 'zod';

const MEDIA_SCOPES = ['profilePhotos', 'credentials', 'threads', 'groups'] as const;
export type MediaScope = (typeof MEDIA_SCOPES)[number];

/** The first two segments of an object path `{scope}/{ownerId}/{fileId}`. They decide who has access. */
export interface MediaDirectory {
  scope: MediaScope;
  /** A user id for `profilePhotos` and `credentials`; a chat id otherwise. */
  ownerId: string;
}

export const mediaScopeSchema = z.enum(MEDIA_SCOPES);

const OBJECT_PATH = new RegExp(`^(?:${MEDIA_SCOPES.join('|')})/[A-Za-z0-9][\\w-]{0,299}/[\\w-]{1,64}$`);
export const objectPathSchema = z.string().regex(OBJECT_PATH);

export function buildObjectPath({ scope, ownerId }: MediaDirectory, fileId: string): string {
  return `${scope}/${ownerId}/${fileId}`;
}

/** Returns the directory of `path`, which is a chat path or satisfies `objectPathSchema`. */
export function getMediaDirectory(path: string): MediaDirectory {
  const [scope, ownerId = ''] = path.split('/');
  return { scope: mediaScopeSchema.parse(scope), ownerId };
}

export function isInDirectory(objectPath: string, directory: MediaDirectory): boolean {
  return objectPath.startsWith(buildObjectPath(directory, ''));
}
