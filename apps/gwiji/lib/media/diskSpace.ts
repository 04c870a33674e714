import { BYTES_PER_MEGABYTE, DomainError } from '@gwiji/domain';
import type { FileTransfer } from '../../services/fileTransfer';

/** Enough for a photo or a voice note, and for SQLite to keep queueing texts. */
const RESERVED_BYTES = 10 * BYTES_PER_MEGABYTE;

/** Native modules report a full disk as an unspecific error, so it is checked before they write. */
export async function assertFreeSpace(fileTransfer: FileTransfer, requiredBytes = 0): Promise<void> {
  const freeBytes = await fileTransfer.getFreeBytes();
  if (freeBytes < requiredBytes + RESERVED_BYTES) {
    throw new DomainError(
      'localStorageFailed',
      `freeBytes is ${freeBytes}; expected ${requiredBytes + RESERVED_BYTES}.`,
    );
  }
}
