import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@gwiji/domain';
import { processDueRecords } from '../deadlines/dueRecords';
import { defineCollection } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { eraseAccountData } from './eraseAccountData';

/** Exceeds the sum of the lifetimes of a custom token, an ID token and an upload URL. */
const FINAL_ERASURE_DELAY_MS = 3 * HOUR_MS;

/** The unfinished erasure of the deleted expert `id`. */
interface AccountErasure {
  id: string;
  nextRunAt: Date;
  /** Until then, another device of the expert may hold a valid token and write more data. */
  finalRunAt: Date;
}

const getErasureCollection = defineCollection<AccountErasure>('accountErasures');

/** `nextRunAt` is set from the start, so `processDeadlines` completes an erasure that crashed. */
export function scheduleErasure({ firestore, transaction, now }: TransactionContext, expertId: string): void {
  transaction.set(getErasureCollection(firestore).doc(expertId), {
    id: expertId,
    nextRunAt: addMilliseconds(now, MINUTE_MS),
    finalRunAt: addMilliseconds(now, FINAL_ERASURE_DELAY_MS),
  });
}

export async function runErasure(services: ServerServices, expertId: string): Promise<void> {
  const reference = getErasureCollection(services.firestore).doc(expertId);
  const erasure = (await reference.get()).data();
  if (!erasure) return;

  const isFinalRun = services.clock.getNow() >= erasure.finalRunAt;
  await eraseAccountData(services, expertId);
  if (isFinalRun) await reference.delete();
  else await reference.set({ ...erasure, nextRunAt: erasure.finalRunAt });
}

export function runDueErasures(services: ServerServices): Promise<void> {
  return processDueRecords<AccountErasure>({
    query: getErasureCollection(services.firestore),
    deadlineField: 'nextRunAt',
    now: services.clock.getNow(),
    processRecord: ({ id }) => runErasure(services, id),
  });
}
