import { useEffect, useState } from 'react';
import { logFailure } from '../../lib/errors';
import type { StoragePath } from '../../services/fileTransfer';
import { useServices } from '../app/useRuntime';

/** Returns the URI of the file at `filePath`, or null while there is none. */
export function useStoredFileUri(filePath: StoragePath | null): string | null {
  const { fileTransfer } = useServices();
  const [resolved, setResolved] = useState<{ filePath: StoragePath; uri: string | null } | null>(null);

  useEffect(() => {
    if (!filePath) return;
    fileTransfer
      .findFileUri(filePath)
      .then((uri) => setResolved({ filePath, uri }), logFailure(`Resolving ${filePath}`));
  }, [fileTransfer, filePath]);

  return resolved?.filePath === filePath ? resolved.uri : null;
}
