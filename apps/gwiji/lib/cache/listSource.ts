import type { DomainError } from '@gwiji/domain';

export interface Identified {
  id: string;
}

export interface PageBounds<T> {
  /** Exclusive start; null for the first page. */
  after: T | null;
  /** Inclusive end; null for the last page, which is limited to `pageSize` items instead. */
  through: T | null;
}

export interface ListObserver<T> {
  /** Receives each result that the server has confirmed. */
  onItems(items: T[]): void;
  /** The server cannot be reached; the listener stays attached. */
  onUnreachable(): void;
  /** The listener has ended. */
  onError(error: DomainError): void;
}

/** A server query that the cache can store and page. */
export interface ListSource<T extends Identified> {
  /** Identifies the query among one user's cached queries. */
  key: string;
  pageSize: number;
  listenToPage(bounds: PageBounds<T>, observer: ListObserver<T>): () => void;
}
