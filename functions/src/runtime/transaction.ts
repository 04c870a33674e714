import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';

/** Holds no external service, because Firestore may run a transaction callback more than once. */
export interface TransactionContext {
  firestore: Firestore;
  transaction: Transaction;
  now: Date;
}

/**
 * Like `Promise.all`, but it waits for every read and then rejects with the first error in array order.
 * A read that starts after a rollback would open a new transaction and hold its locks until that expires.
 */
export async function awaitReads<Reads extends readonly unknown[] | []>(reads: Reads) {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}

export async function countDocuments<T>(
  { transaction }: TransactionContext,
  query: Query<T>,
): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

export function runTransaction<T>(
  { firestore, clock }: Pick<ServerServices, 'firestore' | 'clock'>,
  callback: (context: TransactionContext) => Promise<T>,
): Promise<T> {
  return firestore.runTransaction((transaction) => callback({ firestore, transaction, now: clock.getNow() }));
}
