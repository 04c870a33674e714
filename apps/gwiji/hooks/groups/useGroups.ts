import type { Group } from '@gwiji/domain';
import { getGroupSource, getGroupsSource, getUnreadGroupsSource } from '../../lib/api/groups';
import { getUrgentJoinRequestsSource } from '../../lib/api/memberships';
import { useSession } from '../app/useSession';
import { useLiveDocument, useLiveList, type ListResult } from '../common/useLiveList';

export function useGroups(status: 'open' | 'archived') {
  const { firebase, expertId } = useSession();
  return useLiveList(getGroupsSource(firebase, expertId, status));
}

/** The open groups, followed by the pages of archived groups. */
export function useAllGroups(): ListResult<Group> {
  const openList = useGroups('open');
  const archivedList = useGroups('archived');
  if (!openList.items) return openList;
  if (!archivedList.items) return openList.items.length > 0 ? openList : archivedList;

  // A group that was just archived is in both lists until both listeners have fired.
  const archivedIds = archivedList.items.map(({ id }) => id);
  const openGroups = openList.items.filter(({ id }) => !archivedIds.includes(id));
  return { ...archivedList, items: [...openGroups, ...archivedList.items] };
}

/** A group that a list has already loaded opens at once, also offline. */
export function useGroup(groupId: string) {
  const { firebase, expertId, queryCache } = useSession();
  const result = useLiveDocument(getGroupSource(firebase, groupId));
  const listedGroup = (['open', 'archived'] as const)
    .flatMap(
      (status) => queryCache.getList(getGroupsSource(firebase, expertId, status)).getState().items ?? [],
    )
    .find(({ id }) => id === groupId);
  return result.isLive ? result : { ...result, document: listedGroup ?? result.document };
}

/** Counts what needs the expert: join requests, and groups that have unread messages and are not muted. */
export function useGroupBadge() {
  const { firebase, expertId } = useSession();
  const requests = useLiveList(getUrgentJoinRequestsSource(firebase, expertId));
  const unreadGroups = useLiveList(getUnreadGroupsSource(firebase, expertId));
  return {
    count: (requests.items?.length ?? 0) + (unreadGroups.items?.length ?? 0),
    isLowerBound: requests.hasMore || unreadGroups.hasMore,
  };
}
