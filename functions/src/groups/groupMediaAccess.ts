import { getMembershipId, hasGroupAccess } from '@gwiji/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Caller, MediaAccess } from '../media/mediaAccess';
import { getGroupCollection } from './groups';
import { getMembershipCollection } from './memberships';

/** Whoever may read the messages of a group may read its files, and whoever may post may upload. */
export async function getGroupMediaAccess(
  firestore: Firestore,
  caller: Caller,
  groupId: string,
  now: Date,
): Promise<MediaAccess> {
  const group = (await getGroupCollection(firestore).doc(groupId).get()).data();
  if (!group) return 'none';
  if (group.expertId === caller.id) return 'write';

  const membershipId = getMembershipId(groupId, caller.id);
  const membership = (await getMembershipCollection(firestore).doc(membershipId).get()).data();
  if (!membership || !hasGroupAccess(membership, now)) return 'none';
  return group.isAnnouncementsOnly ? 'read' : 'write';
}
