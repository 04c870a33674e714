import { DEFAULT_PLATFORM_CONFIG, type PlatformConfig } from '@gwiji/domain';
import type { TransactionContext } from '../runtime/transaction';

export async function getPlatformConfig({
  firestore,
  transaction,
}: TransactionContext): Promise<PlatformConfig> {
  const snapshot = await transaction.get(firestore.doc('config/platform'));
  return { ...DEFAULT_PLATFORM_CONFIG, ...snapshot.data() };
}
