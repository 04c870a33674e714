import type { FileTransfer } from '@gwiji/app/services/fileTransfer';
import { createBlobFileTransfer } from './blobFileTransfer';

const openCache = () => caches.open('gwiji-files');

/** Keeps files in the browser's Cache Storage, so they survive a reload. */
export const browserFileTransfer: FileTransfer = {
  ...createBlobFileTransfer({
    getBlob: async (path) => (await (await openCache()).match(`/${path}`))?.blob(),
    setBlob: async (path, blob) => (await openCache()).put(`/${path}`, new Response(blob)),
    deleteBlob: async (path) => (await openCache()).delete(`/${path}`),
    listPaths: async () =>
      (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  }),

  async openFile(fileUri) {
    // A download, because a tab would run a shared HTML file in the app's origin.
    Object.assign(document.createElement('a'), { href: fileUri, download: '' }).click();
  },
};
