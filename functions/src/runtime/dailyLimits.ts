import { getDayKey } from '@gwiji/domain';
import { getCollection } from './collections';
import type { TransactionContext } from './transaction';

export interface DailyLimit {
  collectionPath: string;
  maxCount: number;
}

/** The number of uses by the user `id` on the East Africa day `dayKey`. */
interface DailyCount {
  id: string;
  dayKey: string;
  count: number;
}

/** Adds `useCount` to today's count of `userId`, or returns false if that would exceed `maxCount`. It reads and then writes. */
export async function reserveDailyUse(
  { firestore, transaction, now }: TransactionContext,
  { collectionPath, maxCount }: DailyLimit,
  userId: string,
  useCount = 1,
): Promise<boolean> {
  const reference = getCollection<DailyCount>(firestore, collectionPath).doc(userId);
  const storedCount = (await transaction.get(reference)).data();
  const dayKey = getDayKey(now);
  const count = (storedCount?.dayKey === dayKey ? storedCount.count : 0) + useCount;
  if (count > maxCount) return false;

  transaction.set(reference, { id: userId, dayKey, count });
  return true;
}
