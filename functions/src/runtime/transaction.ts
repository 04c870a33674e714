import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';

/** Holds no external service, because Firestore may run a transaction callback more than once. */
export interface TransactionContext {
  firestore: Firestore;
  transaction: Transaction;
  now: Date;
}

export function runTransaction<T>(
  { firestore, clock }: Pick<ServerServices, 'firestore' | 'clock'>,
  callback: (context: TransactionContext) => Promise<T>,
): Promise<T> {
  return firestore.runTransaction((transaction) => callback({ firestore, transaction, now: clock.getNow() }));
}
