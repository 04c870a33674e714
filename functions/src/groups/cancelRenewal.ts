import { DomainError, getMembershipId, type GroupRequest } from '@gwiji/domain';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { assertActive, getMembership, saveMembership } from './memberships';

/** The student keeps the paid time and then lapses. A renewal that is still pending is refunded. */
export function cancelRenewal(
  services: ServerServices,
  studentId: string,
  { groupId }: GroupRequest,
): Promise<void> {
  return runTransaction(services, async (context) => {
    const membership = await getMembership(context, getMembershipId(groupId, studentId));
    // A uid may contain `_`, so a crafted `groupId` can form the membership id of another student.
    if (membership.studentId !== studentId)
      throw new DomainError(
        'forbidden',
        `Membership ${membership.id} does not belong to student ${studentId}.`,
      );
    assertActive(membership);
    saveMembership(context, membership, { ...membership, renewalState: 'cancelled' });
  });
}
