import type { UploadTarget } from '@gwiji/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/**
 * A path in the app's storage. The system may empty `cache` when space is low. Paths are stored instead
 * of URIs because iOS moves the app's directories at each update.
 */
export type StoragePath = `${'cache' | 'document'}/${string}`;

export interface TransferOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export interface FileTransfer {
  getSizeBytes(fileUri: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Resolves to null when no file is stored at `path`. */
  findFileUri(path: StoragePath): Promise<string | null>;
  moveFile(fileUri: string, path: StoragePath): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: StoragePath): Promise<void>;
  /** Sends the file as the body of a PUT and returns the HTTP status. */
  uploadFile(fileUri: string, target: UploadTarget, options: TransferOptions): Promise<number>;
  /** Rejects on an HTTP error status, and may then leave a partial file. */
  downloadFile(url: string, path: StoragePath, options: TransferOptions): Promise<void>;
  /** Hands the file to another app. */
  openFile(fileUri: string, contentType: string): Promise<void>;
}

function resolvePath(path: StoragePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

function prepareDestination(path: StoragePath): File {
  const file = new File(resolvePath(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** `totalBytes` is -1 when the server states no length. */
function calculateFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

export const deviceFileTransfer: FileTransfer = {
  getSizeBytes: async (fileUri) => new File(fileUri).size,
  getFreeBytes: async () => Paths.availableDiskSpace,

  async findFileUri(path) {
    const file = new File(resolvePath(path));
    return file.exists ? file.uri : null;
  },

  async moveFile(fileUri, path) {
    await new File(fileUri).move(prepareDestination(path), { overwrite: true });
  },

  async deleteDirectory(path) {
    const directory = new Directory(resolvePath(path));
    if (directory.exists) directory.delete();
  },

  // The native task streams from disk; a Blob upload would copy the whole file into memory.
  async uploadFile(fileUri, { url, headers }, { onProgress, signal }) {
    const { status } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(calculateFraction(bytesSent, totalBytes)),
    });
    return status;
  },

  async downloadFile(url, path, { onProgress, signal }) {
    await File.createDownloadTask(url, prepareDestination(path), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(calculateFraction(bytesWritten, totalBytes)),
    }).downloadAsync();
  },

  // iOS has no "open with" intent; its share sheet offers the preview and the apps.
  async openFile(fileUri, contentType) {
    if (Platform.OS === 'ios') return shareAsync(fileUri);
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(fileUri).contentUri,
      type: contentType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
