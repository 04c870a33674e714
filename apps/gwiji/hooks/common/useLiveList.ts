import type { ErrorCode } from '@gwiji/domain';
import { useMemo, useSyncExternalStore } from 'react';
import type { Identified, ListSource } from '../../lib/cache/listSource';
import type { ListState, LiveList } from '../../lib/cache/liveList';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';

export interface LoadState {
  errorCode: ErrorCode | null;
  retryNow(): void;
}

export interface ListResult<T> extends ListState<T>, LoadState {
  loadMore(): void;
}

export interface DocumentResult<T> extends LoadState {
  /** Undefined while unknown; null when the server has no such document. */
  document: T | null | undefined;
  isLive: boolean;
}

export function useListState<T extends Identified>(list: LiveList<T>): ListResult<T> {
  const state = useSyncExternalStore(list.subscribe, list.getState);
  const isOnline = useIsOnline();
  return useMemo(
    () => ({
      ...state,
      errorCode: isOnline ? state.errorCode : 'unreachable',
      isLoadingMore: isOnline && state.isLoadingMore,
      loadMore: list.loadMore,
      retryNow: list.retryNow,
    }),
    [list, state, isOnline],
  );
}

/** Returns the stored copy of `source` at once and follows the server from then on. */
export function useLiveList<T extends Identified>(source: ListSource<T>): ListResult<T> {
  return useListState(useSession().queryCache.getList(source));
}

export function useLiveDocument<T extends Identified>(source: ListSource<T>): DocumentResult<T> {
  const { items, errorCode, isLive, retryNow } = useLiveList(source);
  const document = items ? (items[0] ?? null) : undefined;
  return { document, errorCode: document === null ? 'notFound' : errorCode, isLive, retryNow };
}
