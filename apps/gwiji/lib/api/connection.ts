import { calculateBackoffMs, DomainError, MINUTE_MS, SECOND_MS } from '@gwiji/domain';
import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { logFailure } from '../errors';
import { convertFirebaseError } from './firebaseErrors';

const STALL_POLICY = { initialDelayMs: 12 * SECOND_MS, maxDelayMs: 2 * MINUTE_MS };
/** Leaves time for one restart of the streams and the answer after it. */
const READ_TIMEOUT_MS = 35 * SECOND_MS;

const restartCounts = new WeakMap<Firestore, number>();

async function reconnectFirestore(firestore: Firestore): Promise<void> {
  // The SDK queues both calls in order, so a write that follows uses the new stream.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/** After backgrounding or a network change the SDK can hold a dead stream, and its listeners go stale. */
export function restartFirestoreStreams(firestore: Firestore): void {
  restartCounts.set(firestore, (restartCounts.get(firestore) ?? 0) + 1);
  reconnectFirestore(firestore).catch(logFailure('Restarting Firestore streams'));
}

/** Restarts the streams, with backoff, until the returned function reports that the server has answered. */
export function startStallTimer(firestore: Firestore): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleRestart(retryIndex: number): void {
    const restartCount = restartCounts.get(firestore);
    timer = setTimeout(
      () => {
        // Listeners that stall together need one restart between them.
        if (restartCounts.get(firestore) === restartCount) restartFirestoreStreams(firestore);
        scheduleRestart(retryIndex + 1);
      },
      calculateBackoffMs(retryIndex, STALL_POLICY),
    );
  }

  scheduleRestart(0);
  return () => clearTimeout(timer);
}

/**
 * Reads `query` once or rejects with a DomainError. `getDocsFromServer` would hang on a dead stream and reject
 * when the streams restart.
 */
export function waitForServerSnapshot(query: Query, timeoutMs = Infinity): Promise<QuerySnapshot> {
  const stopTimer = startStallTimer(query.firestore);
  let unsubscribe: () => void;
  const serverSnapshot = new Promise<QuerySnapshot>((resolve, reject) => {
    unsubscribe = onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) resolve(snapshot);
      },
      (error) => reject(convertFirebaseError(error)),
    );
  });

  return pTimeout(serverSnapshot, {
    milliseconds: timeoutMs,
    message: new DomainError('unreachable', `The query got no server snapshot in ${timeoutMs} ms.`),
  }).finally(() => {
    stopTimer();
    unsubscribe();
  });
}

/** Reads `query` for a user who is waiting, so it rejects with `unreachable` when the server does not answer. */
export function fetchServerSnapshot(query: Query): Promise<QuerySnapshot> {
  return waitForServerSnapshot(query, READ_TIMEOUT_MS);
}
