import type { Membership } from '@gwiji/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getGroupCollection } from '../groups/groups';
import type { DocumentChange, NotificationEvent } from './notifications';

function findTransition({ before, after }: DocumentChange<Membership>) {
  if (after.state === 'requested' && before?.state !== 'requested')
    return { type: 'joinRequest', occurredAt: after.requestedAt } as const;
  if (after.state === 'active' && before?.state === 'requested')
    return { type: 'newMember', occurredAt: after.acceptedAt } as const;
  return null;
}

export async function findMembershipEvent(
  change: DocumentChange<Membership>,
  firestore: Firestore,
): Promise<NotificationEvent | null> {
  const transition = findTransition(change);
  if (!transition) return null;

  const membership = change.after;
  const group = (await getGroupCollection(firestore).doc(membership.groupId).get()).data();
  if (!group) return null;
  return {
    ...transition,
    // A later request of the same student reuses the membership id but has its own payment.
    key: membership.paymentId,
    expertId: membership.expertId,
    refId: group.id,
    formatText: (texts) => texts[transition.type](membership, group),
  };
}
