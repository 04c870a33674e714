import { DomainError, MAX_DOWNLOAD_URL_COUNT } from '@gwiji/domain';
import DataLoader from 'dataloader';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { callFunction } from '../api/callables';

export type DownloadUrlLoader = DataLoader<string, string>;

/** Resolves object paths to signed URLs, with one call for the paths that are requested together. */
export function createDownloadUrlLoader(firebase: FirebaseConnection): DownloadUrlLoader {
  return new DataLoader<string, string>(
    async (objectPaths) => {
      const { urls } = await callFunction(firebase, 'getDownloadUrls', { objectPaths: [...objectPaths] });
      return urls.map(
        (url, index) => url ?? new DomainError('forbidden', `Object ${objectPaths[index]} is not readable.`),
      );
    },
    // Signed URLs expire, so they are not memoised.
    { cache: false, maxBatchSize: MAX_DOWNLOAD_URL_COUNT },
  );
}
