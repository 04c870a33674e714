import type { MediaDetails } from '@gwiji/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { MediaState } from '../../lib/media/mediaCache';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';

/** Follows `objectPath` in the media cache. Returns undefined until the disk has been searched. */
export function useCachedMedia(
  objectPath: string | null,
  download: 'automatic' | 'manual',
  { contentType, sizeBytes }: Partial<MediaDetails> = {},
): MediaState | undefined {
  const { mediaCache } = useSession();
  const shouldDownload = useIsOnline() && download === 'automatic';

  useEffect(() => {
    if (!objectPath) return;
    if (shouldDownload) void mediaCache.fetchFile(objectPath, { contentType, sizeBytes });
    else void mediaCache.findFile(objectPath);
  }, [mediaCache, objectPath, shouldDownload, contentType, sizeBytes]);

  return useStore(mediaCache.store, (states) => (objectPath ? states[objectPath] : undefined));
}
