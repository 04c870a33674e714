import { BYTES_PER_MEGABYTE, DomainError, type ErrorCode, type MediaDetails } from '@gwiji/domain';
import { createStore } from 'zustand/vanilla';
import type { StoragePath } from '../../services/fileTransfer';
import { logFailure } from '../errors';
import { rejectOnAbort } from './abortSignals';
import { CachedFiles, type CachedFilesOptions } from './cachedFiles';
import { assertFreeSpace } from './diskSpace';
import { buildStoredFileName } from './fileNames';

export const MAX_MEDIA_CACHE_BYTES = 300 * BYTES_PER_MEGABYTE;

export type MediaState =
  | { status: 'absent' }
  | { status: 'downloading'; progress: number }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'ready'; uri: string };

const ABSENT: MediaState = { status: 'absent' };

interface MediaCacheOptions extends CachedFilesOptions {
  getDownloadUrl(objectPath: string): Promise<string>;
}

/** Downloads each object once and keeps it on disk. A download outlives the screen that started it. */
export class MediaCache {
  /** States by object path. An object has none until it is first requested. */
  readonly store = createStore<Partial<Record<string, MediaState>>>(() => ({}));
  private readonly files: CachedFiles;
  private readonly downloads = new Map<
    string,
    { controller: AbortController; uri: Promise<string | null> }
  >();

  constructor(private readonly options: MediaCacheOptions) {
    this.files = new CachedFiles(options);
  }

  /** Looks for the object on disk only. It never rejects. */
  async findFile(objectPath: string): Promise<string | null> {
    const uri = await this.files.findFileUri(objectPath).catch(logFailure(`Looking up ${objectPath}`));
    if (uri) this.setState(objectPath, { status: 'ready', uri });
    else if (!this.downloads.has(objectPath)) this.setState(objectPath, ABSENT);
    return uri ?? null;
  }

  /** Returns the cached file or downloads it. It never rejects: null means failed or cancelled. */
  fetchFile(objectPath: string, details: Partial<MediaDetails> = {}): Promise<string | null> {
    const runningDownload = this.downloads.get(objectPath);
    if (runningDownload) return runningDownload.uri;

    const controller = new AbortController();
    const uri = this.findFile(objectPath)
      .then((cachedUri) => cachedUri ?? this.downloadFile(objectPath, details, controller.signal))
      .finally(() => this.downloads.delete(objectPath));
    this.downloads.set(objectPath, { controller, uri });
    return uri;
  }

  cancelDownload(objectPath: string): void {
    this.downloads.get(objectPath)?.controller.abort();
  }

  /** Moves the file that was uploaded as `objectPath` into the cache, so its sender never downloads it. */
  async importFile(objectPath: string, sourcePath: StoragePath): Promise<void> {
    const { fileTransfer } = this.options;
    const sourceUri = await fileTransfer.findFileUri(sourcePath);
    if (!sourceUri) return;
    const fileName = sourcePath.slice(sourcePath.lastIndexOf('/') + 1);
    await this.storeFile(objectPath, fileName, (filePath) => fileTransfer.moveFile(sourceUri, filePath));
  }

  getUsedBytes(): Promise<number> {
    return this.files.getUsedBytes();
  }

  /** Cancels the downloads and deletes every cached file. Unsent media is not in the cache. */
  async clearFiles(): Promise<void> {
    for (const objectPath of this.downloads.keys()) this.cancelDownload(objectPath);
    await this.files.clearFiles();
    for (const objectPath of Object.keys(this.store.getState())) this.setState(objectPath, ABSENT);
  }

  private async downloadFile(
    objectPath: string,
    details: Partial<MediaDetails>,
    signal: AbortSignal,
  ): Promise<string | null> {
    const { fileTransfer, getDownloadUrl } = this.options;
    const onProgress = (progress: number) => this.setState(objectPath, { status: 'downloading', progress });
    try {
      onProgress(0);
      await assertFreeSpace(fileTransfer, details.sizeBytes);
      const url = await rejectOnAbort(getDownloadUrl(objectPath), signal);
      return await this.storeFile(objectPath, buildStoredFileName(details), (filePath) =>
        fileTransfer.downloadFile(url, filePath, { onProgress, signal }),
      );
    } catch (error) {
      const errorCode = error instanceof DomainError ? error.errorCode : 'downloadFailed';
      this.setState(objectPath, signal.aborted ? ABSENT : { status: 'failed', errorCode });
      return null;
    }
  }

  private async storeFile(
    objectPath: string,
    fileName: string,
    writeFile: (filePath: StoragePath) => Promise<void>,
  ): Promise<string> {
    const uri = await this.files.addFile(objectPath, fileName, writeFile);
    this.setState(objectPath, { status: 'ready', uri });
    for (const evictedPath of await this.files.evictFiles()) this.setState(evictedPath, ABSENT);
    return uri;
  }

  private setState(objectPath: string, state: MediaState): void {
    this.store.setState({ [objectPath]: state });
  }
}
