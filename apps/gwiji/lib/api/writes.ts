import { runTransaction, type Transaction } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { throwDomainError } from './firebaseErrors';

/**
 * Commits writes now or rejects with a DomainError. A plain `setDoc` never rejects without a connection:
 * it waits in memory and is lost at restart.
 */
export function commitWrites(
  { firestore }: FirebaseConnection,
  addWrites: (transaction: Transaction) => void,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => void addWrites(transaction), {
    maxAttempts: 2,
  }).catch(throwDomainError);
}
