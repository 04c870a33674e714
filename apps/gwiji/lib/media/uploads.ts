import { createUploadUrlRequestSchema, DomainError, parseOrThrow, type MediaDirectory } from '@gwiji/domain';
import type { AppServices } from '../../services/appServices';
import type { TransferOptions } from '../../services/fileTransfer';
import { callFunction } from '../api/callables';
import { rejectOnAbort } from './abortSignals';

export interface LocalFile {
  uri: string;
  contentType: string;
}

/** Uploads `file` to `directory` and returns its object path. */
export async function uploadMedia(
  { firebase, fileTransfer }: AppServices,
  directory: MediaDirectory,
  { uri, contentType }: LocalFile,
  options: TransferOptions,
): Promise<string> {
  const sizeBytes = await fileTransfer.getSizeBytes(uri);
  const request = parseOrThrow(createUploadUrlRequestSchema, { ...directory, contentType, sizeBytes });
  const { objectPath, ...target } = await rejectOnAbort(
    callFunction(firebase, 'createUploadUrl', request),
    options.signal,
  );

  const status = await fileTransfer.uploadFile(uri, target, options).catch((error: unknown) => {
    throw new DomainError('uploadFailed', `Upload of ${objectPath} failed: ${error}`);
  });
  if (status !== 200)
    throw new DomainError('uploadFailed', `Upload of ${objectPath} returned status ${status}.`);
  return objectPath;
}
