import { DEFAULT_PLATFORM_CONFIG, platformFeesSchema, type PlatformFees } from '@gwiji/domain';
import { z } from 'zod';
import type { TransactionContext } from '../runtime/transaction';

/** An invalid fee is not a DomainError, so it delays a renewal instead of ending the membership. */
export async function getPlatformConfig({
  firestore,
  transaction,
}: TransactionContext): Promise<PlatformFees> {
  const snapshot = await transaction.get(firestore.doc('config/platform'));
  const result = platformFeesSchema.safeParse({ ...DEFAULT_PLATFORM_CONFIG, ...snapshot.data() });
  if (!result.success) throw new Error(`config/platform is invalid: ${z.prettifyError(result.error)}`);
  return result.data;
}
