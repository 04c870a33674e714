import type { FileTransfer } from '@gwiji/app/services/fileTransfer';

async function readBlob(fileUri: string): Promise<Blob> {
  return (await fetch(fileUri)).blob();
}

/** Transfers `blob:` and `data:` URIs. */
export const browserFileTransfer: FileTransfer = {
  getSizeBytes: async (fileUri) => (await readBlob(fileUri)).size,

  async uploadFile(fileUri, { url, headers }, { onProgress, signal }) {
    const { status } = await fetch(url, { method: 'PUT', headers, body: await readBlob(fileUri), signal });
    onProgress(1);
    return status;
  },
};
