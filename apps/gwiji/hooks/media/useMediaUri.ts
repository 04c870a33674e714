import { useCachedMedia } from './useCachedMedia';

/** Returns the local URI of the image at `objectPath`, or null until it has been downloaded. */
export function useMediaUri(objectPath: string | null): string | null {
  const state = useCachedMedia(objectPath, 'automatic');
  return state?.status === 'ready' ? state.uri : null;
}
