import type { UploadTarget } from '@gwiji/domain';
import { File } from 'expo-file-system';

export interface TransferOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export interface FileTransfer {
  getSizeBytes(fileUri: string): Promise<number>;
  /** Sends the file as the body of a PUT and returns the HTTP status. */
  uploadFile(fileUri: string, target: UploadTarget, options: TransferOptions): Promise<number>;
}

export const deviceFileTransfer: FileTransfer = {
  getSizeBytes: async (fileUri) => new File(fileUri).size,

  // The native task streams from disk; a Blob upload would copy the whole file into memory.
  async uploadFile(fileUri, { url, headers }, { onProgress, signal }) {
    const { status } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return status;
  },
};
