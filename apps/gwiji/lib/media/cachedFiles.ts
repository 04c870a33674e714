import { DomainError } from '@gwiji/domain';
import type { FileTransfer, StoragePath } from '../../services/fileTransfer';
import type { JsonTable } from '../cache/jsonTable';
import { logFailure } from '../errors';

interface CachedFile {
  objectPath: string;
  filePath: StoragePath;
  sizeBytes: number;
  lastUsedAt: Date;
}

export interface CachedFilesOptions {
  fileTransfer: FileTransfer;
  table: JsonTable;
  directory: StoragePath;
  maxBytes: number;
}

/** Files by object path. Past `maxBytes`, the least recently used ones are deleted. */
export class CachedFiles {
  constructor(private readonly options: CachedFilesOptions) {}

  async findFileUri(objectPath: string): Promise<string | null> {
    const { table, fileTransfer } = this.options;
    const file = await table.getValue<CachedFile>(objectPath);
    if (!file) return null;

    // The system may have emptied the cache directory.
    const uri = await fileTransfer.findFileUri(file.filePath);
    const write = uri
      ? table.setValue(objectPath, { ...file, lastUsedAt: new Date() })
      : table.deleteValue(objectPath);
    write.catch(logFailure(`Updating the cache row of ${objectPath}`));
    return uri;
  }

  /** Returns the URI of the file that `writeFile` stored. Only a complete file enters the table. */
  async addFile(
    objectPath: string,
    fileName: string,
    writeFile: (filePath: StoragePath) => Promise<void>,
  ): Promise<string> {
    const { table, fileTransfer, directory } = this.options;
    const filePath: StoragePath = `${directory}/${objectPath}/${fileName}`;
    try {
      await writeFile(filePath);
      const uri = await fileTransfer.findFileUri(filePath);
      if (!uri) throw new DomainError('fileMissing', `No file was written to ${filePath}.`);
      const sizeBytes = await fileTransfer.getSizeBytes(uri);
      await table.setValue(objectPath, {
        objectPath,
        filePath,
        sizeBytes,
        lastUsedAt: new Date(),
      } satisfies CachedFile);
      return uri;
    } catch (error) {
      await this.deleteFile(objectPath);
      throw error;
    }
  }

  /** Deletes files until the rest fit in `maxBytes`, and returns their object paths. */
  async evictFiles(): Promise<string[]> {
    const files = await this.options.table.listValues<CachedFile>();
    let excessBytes = (await this.getUsedBytes()) - this.options.maxBytes;
    const evictedPaths: string[] = [];
    for (const file of files.sort(
      (first, second) => first.lastUsedAt.getTime() - second.lastUsedAt.getTime(),
    )) {
      if (excessBytes <= 0) break;
      await this.deleteFile(file.objectPath);
      excessBytes -= file.sizeBytes;
      evictedPaths.push(file.objectPath);
    }
    return evictedPaths;
  }

  async getUsedBytes(): Promise<number> {
    const files = await this.options.table.listValues<CachedFile>();
    return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
  }

  async clearFiles(): Promise<void> {
    await this.options.fileTransfer.deleteDirectory(this.options.directory);
    await this.options.table.clearValues();
  }

  private async deleteFile(objectPath: string): Promise<void> {
    await this.options.fileTransfer.deleteDirectory(`${this.options.directory}/${objectPath}`);
    await this.options.table.deleteValue(objectPath);
  }
}
