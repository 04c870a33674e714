import {
  MAX_RESPONSE_BATCH_SIZE,
  type AcceptedMembership,
  type JoinRequest,
  type Membership,
  type MembershipState,
} from '@gwiji/domain';
import { doc, query, where } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { queryByExpert } from './experts';
import { createDocumentSource, createPagedSource } from './sources';

const MEMBER_PAGE_SIZE = 25;

/** The first page is read at every launch, for the tab badge and the reminders. */
const URGENT_PAGE_SIZE = 5;

interface MembershipFilter {
  expertId: string;
  groupId: string;
  state: MembershipState;
}

function queryMemberships(firebase: FirebaseConnection, { expertId, groupId, state }: MembershipFilter) {
  return query(
    queryByExpert(firebase, 'memberships', expertId),
    where('groupId', '==', groupId),
    where('state', '==', state),
  );
}

/** Most urgent first. */
export function getJoinRequestsSource(firebase: FirebaseConnection, expertId: string, groupId: string) {
  return createPagedSource<JoinRequest>({
    key: `memberships:${groupId}:requested`,
    baseQuery: queryMemberships(firebase, { expertId, groupId, state: 'requested' }),
    orderField: 'responseDeadlineAt',
    direction: 'asc',
    pageSize: MAX_RESPONSE_BATCH_SIZE,
  });
}

/** The join requests that are refunded first, over all of the expert's groups. */
export function getUrgentJoinRequestsSource(firebase: FirebaseConnection, expertId: string) {
  return createPagedSource<JoinRequest>({
    key: 'memberships:urgent',
    baseQuery: query(queryByExpert(firebase, 'memberships', expertId), where('state', '==', 'requested')),
    orderField: 'responseDeadlineAt',
    direction: 'asc',
    pageSize: URGENT_PAGE_SIZE,
  });
}

/** In name order. `searchTerm` keeps the names that have a word with that prefix. */
export function getMembersSource(firebase: FirebaseConnection, filter: MembershipFilter, searchTerm: string) {
  return createPagedSource<AcceptedMembership>({
    key: `memberships:${filter.groupId}:${filter.state}:${searchTerm}`,
    baseQuery: query(
      queryMemberships(firebase, filter),
      ...(searchTerm ? [where('searchPrefixes', 'array-contains', searchTerm)] : []),
    ),
    orderField: 'sortName',
    direction: 'asc',
    pageSize: MEMBER_PAGE_SIZE,
  });
}

export function getMembershipSource({ firestore }: FirebaseConnection, membershipId: string) {
  return createDocumentSource<Membership>(doc(firestore, 'memberships', membershipId));
}
