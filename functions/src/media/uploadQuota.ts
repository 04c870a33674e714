import { BYTES_PER_MEGABYTE, DomainError } from '@gwiji/domain';
import { reserveDailyUse, type DailyLimit } from '../runtime/dailyLimits';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';

const MEGABYTE_LIMIT: DailyLimit = { collectionPath: 'uploadedMegabytes', maxCount: 5_000 };

/** Counts an upload against the caller's daily quota. `sizeBytes` rounds up, which also bounds the object count. */
export async function reserveUploadQuota(
  services: ServerServices,
  callerId: string,
  sizeBytes: number,
): Promise<void> {
  const sizeMegabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  const isReserved = await runTransaction(services, (context) =>
    reserveDailyUse(context, MEGABYTE_LIMIT, callerId, sizeMegabytes),
  );
  if (!isReserved) {
    throw new DomainError(
      'uploadLimitReached',
      `sizeBytes ${sizeBytes} exceeds the rest of today's ${MEGABYTE_LIMIT.maxCount} MB quota of caller ${callerId}.`,
    );
  }
}
