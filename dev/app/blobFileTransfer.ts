import type { FileTransfer, StoragePath } from '@gwiji/app/services/fileTransfer';

export interface BlobStore {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<unknown>;
  deleteBlob(path: string): Promise<unknown>;
  listPaths(): Promise<string[]>;
}

async function readBlob(url: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return response.blob();
}

/** A file system of blobs in `store`. It reads `blob:` and `data:` URIs, and returns `blob:` URIs. */
export function createBlobFileTransfer(store: BlobStore): Omit<FileTransfer, 'openFile'> {
  const urisByPath = new Map<string, string>();

  async function writeFile(path: StoragePath, blob: Blob): Promise<void> {
    await store.setBlob(path, blob);
    urisByPath.delete(path);
  }

  return {
    getSizeBytes: async (fileUri) => (await readBlob(fileUri)).size,
    getFreeBytes: async () => Infinity,
    moveFile: async (fileUri, path) => writeFile(path, await readBlob(fileUri)),

    async findFileUri(path) {
      const blob = await store.getBlob(path);
      if (!blob) return null;
      const uri = urisByPath.get(path) ?? URL.createObjectURL(blob);
      urisByPath.set(path, uri);
      return uri;
    },

    async deleteDirectory(directory) {
      const paths = (await store.listPaths()).filter((path) => path.startsWith(`${directory}/`));
      await Promise.all(paths.map((path) => store.deleteBlob(path)));
    },

    async uploadFile(fileUri, { url, headers }, { onProgress, signal }) {
      const { status } = await fetch(url, { method: 'PUT', headers, body: await readBlob(fileUri), signal });
      onProgress(1);
      return status;
    },

    async downloadFile(url, path, { onProgress, signal }) {
      await writeFile(path, await readBlob(url, signal));
      onProgress(1);
    },
  };
}
