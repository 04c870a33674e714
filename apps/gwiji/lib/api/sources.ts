import { decodeDocument } from '@gwiji/domain';
import {
  documentId,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  type DocumentReference,
  type Firestore,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { Identified, ListObserver, ListSource } from '../cache/listSource';
import { startStallTimer } from './connection';
import { convertFirebaseError } from './firebaseErrors';

const DEFAULT_PAGE_SIZE = 15;

function decodeSnapshot<T>(snapshot: QueryDocumentSnapshot): T {
  return decodeDocument<T>(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }));
}

/** A dead stream raises no error, so a listener without a first answer makes the SDK reconnect. */
function addStallRecovery<T extends Identified>(firestore: Firestore, source: ListSource<T>): ListSource<T> {
  return {
    ...source,
    listenToPage(bounds, observer) {
      const stopTimer = startStallTimer(firestore);
      const unsubscribe = source.listenToPage(bounds, {
        onUnreachable: observer.onUnreachable,
        onItems(items) {
          stopTimer();
          observer.onItems(items);
        },
        onError(error) {
          stopTimer();
          observer.onError(error);
        },
      });
      return () => {
        stopTimer();
        unsubscribe();
      };
    },
  };
}

function listenToQuery<T>(boundedQuery: Query, observer: ListObserver<T>): () => void {
  // An unchanged document keeps its object, so memoised rows skip rendering.
  const itemsById = new Map<string, T>();

  return onSnapshot(
    boundedQuery,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') itemsById.delete(doc.id);
        else itemsById.set(doc.id, decodeSnapshot<T>(doc));
      }
      // A `fromCache` snapshot may be incomplete. The SDK raises an empty one when it is offline.
      if (!snapshot.metadata.fromCache)
        observer.onItems(snapshot.docs.flatMap(({ id }) => itemsById.get(id) ?? []));
      else if (snapshot.empty) observer.onUnreachable();
    },
    (error) => observer.onError(convertFirebaseError(error)),
  );
}

interface PagedSourceOptions<T> {
  key: string;
  /** Filters only; the source adds the order and the bounds. */
  baseQuery: Query;
  orderField: keyof T & string;
  direction: OrderByDirection;
  pageSize?: number;
}

/** A list that can grow without limit. */
export function createPagedSource<T extends Identified>({
  key,
  baseQuery,
  orderField,
  direction,
  pageSize = DEFAULT_PAGE_SIZE,
}: PagedSourceOptions<T>): ListSource<T> {
  return addStallRecovery(baseQuery.firestore, {
    key,
    pageSize,
    listenToPage({ after, through }, observer) {
      const pageQuery = query(
        baseQuery,
        orderBy(orderField, direction),
        orderBy(documentId(), direction),
        ...(after ? [startAfter(after[orderField], after.id)] : []),
        through ? endAt(through[orderField], through.id) : limit(pageSize),
      );
      return listenToQuery(pageQuery, observer);
    },
  });
}

/** A list that has at most `maxItemCount` documents and is read whole. */
export function createBoundedSource<T extends Identified>(
  key: string,
  baseQuery: Query,
  maxItemCount: number,
): ListSource<T> {
  return addStallRecovery(baseQuery.firestore, {
    key,
    pageSize: Infinity,
    listenToPage: (_bounds, observer) => listenToQuery(query(baseQuery, limit(maxItemCount)), observer),
  });
}

/** One document, as a list that is empty when the document does not exist. */
export function createDocumentSource<T extends Identified>(reference: DocumentReference): ListSource<T> {
  return addStallRecovery(reference.firestore, {
    key: reference.path,
    pageSize: Infinity,
    listenToPage: (_bounds, observer) =>
      onSnapshot(
        reference,
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache)
            observer.onItems(snapshot.exists() ? [decodeSnapshot<T>(snapshot)] : []);
          else if (!snapshot.exists()) observer.onUnreachable();
        },
        (error) => observer.onError(convertFirebaseError(error)),
      ),
  });
}
