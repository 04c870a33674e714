import {
  clipSizeSchema,
  DomainError,
  fileSizeSchema,
  parseOrThrow,
  type MediaDetails,
  type MediaType,
} from '@gwiji/domain';
import { randomUUID } from 'expo-crypto';
import type { FileTransfer, StoragePath } from '../../services/fileTransfer';
import { logFailure } from '../errors';
import { buildStoredFileName } from './fileNames';

/** A temporary file from a picker or the recorder. */
export interface PickedMedia extends Omit<MediaDetails, 'sizeBytes'> {
  type: MediaType;
  uri: string;
}

/** Media that a draft or an outbox entry holds. */
export interface Attachment {
  type: MediaType;
  details: MediaDetails;
  filePath: StoragePath;
}

/** Keeps unsent media outside the cache directory, each file in a subdirectory of its own. */
export class AttachmentFiles {
  constructor(
    private readonly fileTransfer: FileTransfer,
    private readonly directory: StoragePath,
  ) {}

  /** Checks the size of the file and moves it, which needs no free space. */
  async importMedia({ type, uri, ...details }: PickedMedia): Promise<Attachment> {
    const sizeSchema = type === 'clip' ? clipSizeSchema : fileSizeSchema;
    const sizeBytes = parseOrThrow(sizeSchema, await this.fileTransfer.getSizeBytes(uri));
    const filePath: StoragePath = `${this.directory}/${randomUUID()}/${buildStoredFileName(details)}`;
    await this.fileTransfer.moveFile(uri, filePath).catch((error: unknown) => {
      throw new DomainError('localStorageFailed', `Moving a ${type} to ${filePath} failed: ${error}`);
    });
    return { type, details: { ...details, sizeBytes }, filePath };
  }

  /** Never rejects: a file that remains is removed at sign-out. */
  async deleteFile(filePath: StoragePath): Promise<void> {
    const subdirectory = filePath.slice(0, filePath.lastIndexOf('/')) as StoragePath;
    await this.fileTransfer.deleteDirectory(subdirectory).catch(logFailure(`Deleting ${subdirectory}`));
  }

  clearFiles(): Promise<void> {
    return this.fileTransfer.deleteDirectory(this.directory);
  }
}
