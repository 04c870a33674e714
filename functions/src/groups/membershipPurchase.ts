import {
  addMilliseconds,
  calculateNetTzs,
  createNameIndex,
  DomainError,
  getMembershipId,
  HOUR_MS,
  isLapseDue,
  JOIN_RESPONSE_WINDOW_HOURS,
  type Group,
  type Membership,
} from '@gwiji/domain';
import type { PurchaseHandler } from '../payments/purchaseHandler';
import { getBookableExpert } from '../payments/saleChecks';
import type { TransactionContext } from '../runtime/transaction';
import { assertNotArchived, assertSeatAvailable, getGroup } from './groups';
import { findMembership, saveMembership } from './memberships';

function assertReplaceable(membership: Membership, now: Date): void {
  const { id, state, endReason } = membership;
  if (endReason === 'removedByExpert')
    throw new DomainError('membershipRevoked', `Membership ${id} has endReason ${endReason}.`);
  if (state === 'requested' || (state === 'active' && !isLapseDue(membership, now)))
    throw new DomainError('membershipExists', `Membership ${id} has state ${state}.`);
}

/** Throws the reason why the student cannot join. It runs before the charge and again after it. */
export async function checkJoinAllowed(
  context: TransactionContext,
  { groupId, studentId, orderedAt }: { groupId: string; studentId: string; orderedAt: Date },
): Promise<{ group: Group; previousMembership: Membership | undefined }> {
  const [group, previousMembership] = await Promise.all([
    getGroup(context, groupId),
    findMembership(context, getMembershipId(groupId, studentId)),
  ]);
  assertNotArchived(group);
  await getBookableExpert(context, { expertId: group.expertId, studentId, startsAt: orderedAt });
  if (previousMembership) assertReplaceable(previousMembership, context.now);
  assertSeatAvailable(group);
  return { group, previousMembership };
}

export const membershipPurchaseHandler: PurchaseHandler<'membership'> = {
  async fulfillPurchase(context, payment) {
    const { expertId, student, refId: groupId } = payment;
    const { studentId, studentName } = student;
    const { previousMembership } = await checkJoinAllowed(context, {
      groupId,
      studentId,
      orderedAt: payment.createdAt,
    });

    saveMembership(context, previousMembership, {
      id: getMembershipId(groupId, studentId),
      groupId,
      expertId,
      ...student,
      ...createNameIndex(studentName),
      state: 'requested',
      priceTzs: payment.amountTzs,
      netTzs: calculateNetTzs(payment.amountTzs, payment.feeBasisPoints),
      paymentId: payment.id,
      requestedAt: context.now,
      responseDeadlineAt: addMilliseconds(context.now, JOIN_RESPONSE_WINDOW_HOURS * HOUR_MS),
      acceptedAt: null,
      paidMonthCount: null,
      paidUntil: null,
      accessEndsAt: null,
      renewalState: null,
      endReason: null,
    });
  },
};
