import { DomainError, getMediaDirectory } from '@gwiji/domain';
import type { AppServices } from '../../services/appServices';
import type { TransferOptions } from '../../services/fileTransfer';
import { uploadMedia } from '../media/uploads';
import type { OutboxEntry } from './outboxEntries';

/** Uploads the media of an entry to the directory of its chat and returns the object path. */
export async function uploadEntryMedia(
  services: AppServices,
  { chatPath, filePath, content: { contentType = '' } }: OutboxEntry,
  options: TransferOptions,
): Promise<string> {
  const uri = filePath && (await services.fileTransfer.findFileUri(filePath));
  if (!uri) throw new DomainError('fileMissing', `No file is stored at ${filePath}.`);

  try {
    return await uploadMedia(services, getMediaDirectory(chatPath), { uri, contentType }, options);
  } catch (error) {
    const isRefused = error instanceof DomainError && error.errorCode === 'forbidden';
    throw isRefused ? new DomainError('messageRefused', `${chatPath} accepts no uploads.`) : error;
  }
}
