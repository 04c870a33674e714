import { createBlobFileTransfer } from '../../dev/app/blobFileTransfer';

/** Returns a FileTransfer whose files are in `blobsByPath` and whose transfers fail while `network` is offline. */
export function createFakeFileTransfer(network) {
  const blobsByPath = new Map();
  const fileTransfer = createBlobFileTransfer({
    getBlob: async (path) => blobsByPath.get(path),
    setBlob: async (path, blob) => blobsByPath.set(path, blob),
    deleteBlob: async (path) => blobsByPath.delete(path),
    listPaths: async () => [...blobsByPath.keys()],
  });

  const requireNetwork =
    (transferFile) =>
    async (...args) => {
      if (!network.isOnline) throw new Error('The network is offline.');
      return transferFile(...args);
    };

  return {
    ...fileTransfer,
    blobsByPath,
    uploadFile: requireNetwork(fileTransfer.uploadFile),
    downloadFile: requireNetwork(fileTransfer.downloadFile),
    openFile: jest.fn(async () => {}),
  };
}

/** An implementation of `uploadFile` or `downloadFile` that stops at 40% until it is cancelled. */
export function stallTransfer(_source, _destination, { onProgress, signal }) {
  onProgress(0.4);
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}
