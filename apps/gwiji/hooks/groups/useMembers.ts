import { getSearchTerms, matchesSearchTerms, type AcceptedMembership } from '@gwiji/domain';
import { useEffect, useMemo, useState } from 'react';
import { getMembershipSource, getMembersSource } from '../../lib/api/memberships';
import { LiveList, type ListStorage } from '../../lib/cache/liveList';
import { useSession } from '../app/useSession';
import { useListState, useLiveDocument, type ListResult } from '../common/useLiveList';

const SEARCH_DELAY_MS = 300;

/** Search results are not stored, or the cache would grow with every query. */
const NO_STORAGE: ListStorage<AcceptedMembership> = { loadItems: async () => null, saveItems() {} };

export type MemberState = 'active' | 'lapsed';

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

function useMemberQuery(groupId: string, state: MemberState, searchTerm: string) {
  const { firebase, expertId, queryCache } = useSession();
  const liveList = useMemo(() => {
    const source = getMembersSource(firebase, { expertId, groupId, state }, searchTerm);
    return searchTerm ? new LiveList(source, NO_STORAGE) : queryCache.getList(source);
  }, [firebase, expertId, queryCache, groupId, state, searchTerm]);
  return useListState(liveList);
}

export function useMembers(
  groupId: string,
  state: MemberState,
  searchText: string,
): ListResult<AcceptedMembership> & { isSearch: boolean } {
  const terms = getSearchTerms(useDebouncedText(searchText));
  // A query allows one `array-contains`, so the server applies the longest term and the app applies the rest.
  const serverTerm = terms.reduce(
    (longestTerm, term) => (term.length > longestTerm.length ? term : longestTerm),
    '',
  );
  const list = useMemberQuery(groupId, state, serverTerm);

  const matches = list.items?.filter((member) => matchesSearchTerms(member, terms)) ?? null;
  const hasNoMatch = matches?.length === 0;
  useEffect(() => {
    if (hasNoMatch) list.loadMore();
  }, [hasNoMatch, list]);

  const isStillSearching = hasNoMatch && (list.hasMore || list.isLoadingMore);
  return { ...list, items: isStillSearching ? null : matches, isSearch: serverTerm !== '' };
}

export function useMembership(membershipId: string) {
  return useLiveDocument(getMembershipSource(useSession().firebase, membershipId));
}
