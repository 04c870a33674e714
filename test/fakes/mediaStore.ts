import { isInDirectory } from '@gwiji/domain';

export class FakeMediaStore {
  objectPaths = new Set();

  async createUploadTarget({ objectPath }) {
    return { url: `upload:${objectPath}`, headers: {} };
  }

  async createDownloadUrl(objectPath) {
    return `download:${objectPath}`;
  }

  async hasObject(objectPath) {
    return this.objectPaths.has(objectPath);
  }

  async deleteObject(objectPath) {
    this.objectPaths.delete(objectPath);
  }

  async deleteDirectory(directory) {
    for (const objectPath of this.objectPaths) {
      if (isInDirectory(objectPath, directory)) this.objectPaths.delete(objectPath);
    }
  }
}
