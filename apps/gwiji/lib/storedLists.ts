import { getFinishedCallsSource } from './api/calls';
import { getPublicProfileSource, getSlotsSource } from './api/experts';
import { getGroupsSource } from './api/groups';
import { getActiveThreadsSource, getWaitingThreadsSource } from './api/threads';
import { getEarningsTotalsSource, getWalletSource, getWalletTxnsSource } from './api/wallet';
import type { Identified, ListSource } from './cache/listSource';
import type { QueryCache } from './cache/queryCache';
import type { Session } from './session';

/** A list that is already in memory has rows in its first render, instead of a skeleton. No listener is attached. */
function loadStoredLists(queryCache: QueryCache, sources: ListSource<Identified>[]): void {
  for (const source of sources) void queryCache.getList(source).getKnownItems();
}

export function preloadInboxLists({ queryCache, firebase, expertId }: Session): void {
  loadStoredLists(queryCache, [
    getWaitingThreadsSource(firebase, expertId),
    getActiveThreadsSource(firebase, expertId),
    getPublicProfileSource(firebase, expertId),
  ]);
}

export function preloadOtherTabLists({ queryCache, firebase, expertId }: Session): void {
  loadStoredLists(queryCache, [
    getGroupsSource(firebase, expertId, 'open'),
    getGroupsSource(firebase, expertId, 'archived'),
    getEarningsTotalsSource(firebase, expertId),
    getFinishedCallsSource(firebase, expertId, 'recent'),
    getWalletSource(firebase, expertId),
    getWalletTxnsSource(firebase, expertId),
    getSlotsSource(firebase, expertId),
  ]);
}
