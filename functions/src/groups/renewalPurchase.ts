import {
  areRenewalsStopped,
  calculateNetTzs,
  calculatePaidPeriod,
  DomainError,
  type AcceptedMembership,
  type PaidPeriod,
} from '@gwiji/domain';
import type { PurchaseHandler } from '../payments/purchaseHandler';
import { getExpert } from '../profiles/experts';
import type { TransactionContext } from '../runtime/transaction';
import { assertSeatAvailable, getGroup } from './groups';
import { findMembership, saveMembership } from './memberships';

/** Identifies the period that a renewal follows. `joinPaymentId` distinguishes a student's later membership. */
export interface Renewal {
  membershipId: string;
  joinPaymentId: string;
  paidMonthCount: number;
}

/** Returns the membership if it is still in the period that `renewal` follows. */
export async function findMembershipInPeriod(
  context: TransactionContext,
  { membershipId, joinPaymentId, paidMonthCount }: Renewal,
): Promise<AcceptedMembership | null> {
  const membership = await findMembership(context, membershipId);
  return membership?.paymentId === joinPaymentId && membership.paidMonthCount === paidMonthCount
    ? membership
    : null;
}

/** Throws the reason why `renewal` cannot be served. It runs before the charge and again after it. */
export async function checkRenewalAllowed(
  context: TransactionContext,
  renewal: Renewal,
): Promise<{ membership: AcceptedMembership; nextPeriod: PaidPeriod }> {
  const membership = await findMembershipInPeriod(context, renewal);
  if (!membership || membership.renewalState === 'cancelled' || membership.renewalState === 'stopped') {
    throw new DomainError(
      'membershipNotActive',
      `Membership ${renewal.membershipId} does not renew after paidMonthCount ${renewal.paidMonthCount}.`,
    );
  }
  const nextPeriod = calculatePaidPeriod(membership.acceptedAt, membership.paidMonthCount + 1);
  if (context.now >= nextPeriod.accessEndsAt)
    throw new DomainError('membershipNotActive', `The next period of membership ${membership.id} has ended.`);

  const [group, expert] = await Promise.all([
    getGroup(context, membership.groupId),
    getExpert(context, membership.expertId),
  ]);
  if (areRenewalsStopped(group, expert)) {
    throw new DomainError(
      'membershipNotActive',
      `Group ${group.id} does not renew with isArchived ${group.isArchived} and expert rejectedAt ${expert.rejectedAt}.`,
    );
  }
  // A membership that lapsed while its payment was pending has released its seat.
  if (membership.state === 'lapsed') assertSeatAvailable(group);
  return { membership, nextPeriod };
}

export const renewalPurchaseHandler: PurchaseHandler<'renewal'> = {
  async fulfillPurchase(context, { purchaseDetails, amountTzs, feeBasisPoints }) {
    const { membership, nextPeriod } = await checkRenewalAllowed(context, purchaseDetails);
    saveMembership(context, membership, {
      ...membership,
      ...nextPeriod,
      state: 'active',
      renewalState: 'scheduled',
      netTzs: calculateNetTzs(amountTzs, feeBasisPoints),
    });
  },

  async cancelPurchase(context, { purchaseDetails }) {
    const membership = await findMembershipInPeriod(context, purchaseDetails);
    if (membership?.renewalState === 'pending')
      saveMembership(context, membership, { ...membership, renewalState: 'failed' });
  },
};
