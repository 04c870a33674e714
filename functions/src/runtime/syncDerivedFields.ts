import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';
import type { TransactionContext } from './transaction';

function isPreconditionFailure(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.FAILED_PRECONDITION;
}

/**
 * Stores the result of `calculateFields` on `reference`, unless the document is missing or already has it.
 * The triggers of a burst of writes would deadlock in read-write transactions, so this reads without locks
 * and starts again if the document changed in the meantime.
 */
export async function syncDerivedFields<T extends DocumentData>(
  { firestore, clock }: ServerServices,
  reference: DocumentReference<T, T>,
  calculateFields: (context: TransactionContext, document: T) => Promise<Partial<T>>,
): Promise<void> {
  while (true) {
    const change = await firestore.runTransaction(
      async (transaction) => {
        const snapshot = await transaction.get(reference);
        const document = snapshot.data();
        if (!document) return null;
        const fields = await calculateFields({ firestore, transaction, now: clock.getNow() }, document);
        if (isDeepStrictEqual({ ...document, ...fields }, document)) return null;
        return { fields, lastUpdateTime: snapshot.updateTime };
      },
      { readOnly: true },
    );
    if (!change) return;

    try {
      await reference.withConverter(null).update(change.fields, { lastUpdateTime: change.lastUpdateTime });
      return;
    } catch (error) {
      if (!isPreconditionFailure(error)) throw error;
    }
  }
}
