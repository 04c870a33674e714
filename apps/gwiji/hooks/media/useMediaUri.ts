import { useEffect, useState } from 'react';
import { logFailure } from '../../lib/errors';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';

/** Returns a URI at which an image view can load `objectPath`, or null while there is none. */
export function useMediaUri(objectPath: string | null): string | null {
  const { downloadUrls } = useSession();
  const isOnline = useIsOnline();
  const [resolved, setResolved] = useState<{ objectPath: string; uri: string } | null>(null);

  useEffect(() => {
    if (!objectPath || !isOnline) return;
    downloadUrls
      .load(objectPath)
      .then((uri) => setResolved({ objectPath, uri }), logFailure(`Resolving ${objectPath}`));
  }, [downloadUrls, isOnline, objectPath]);

  return resolved?.objectPath === objectPath ? resolved.uri : null;
}
