import { addCalendarMonths, addMilliseconds, DAY_MS, getStartOfDay } from '../common';
import type { Expert } from '../profiles';
import type { AcceptedMembership, Group, Membership, MembershipTotals, PaidPeriod } from './documents';

export const JOIN_RESPONSE_WINDOW_HOURS = 48;

/** Every period counts from `acceptedAt`, so a short month does not move later renewal days. */
export function calculatePaidPeriod(acceptedAt: Date, paidMonthCount: number): PaidPeriod {
  const paidUntil = getStartOfDay(addCalendarMonths(acceptedAt, paidMonthCount));
  return { acceptedAt, paidMonthCount, paidUntil, accessEndsAt: addMilliseconds(paidUntil, DAY_MS) };
}

/** `firestore.rules` applies the same condition. */
export function hasGroupAccess(membership: Membership, now: Date): boolean {
  return membership.state === 'active' && now < membership.accessEndsAt;
}

export function isRenewing({ renewalState }: AcceptedMembership): boolean {
  return renewalState === 'scheduled' || renewalState === 'pending';
}

/** A scheduled renewal is attempted first, however late the deadline handler runs. */
export function isLapseDue({ renewalState, accessEndsAt }: AcceptedMembership, now: Date): boolean {
  return renewalState !== 'scheduled' && now >= accessEndsAt;
}

/** The member cap applies to this count. */
export function getOccupiedSeatCount({ activeMemberCount, requestCount }: MembershipTotals): number {
  return activeMemberCount + requestCount;
}

/** A pause or a new review stops only new requests. A rejection stops renewals until the next approval. */
export function areRenewalsStopped(group: Group, expert: Expert): boolean {
  return group.isArchived || Boolean(expert.rejectedAt);
}

/** Returns what the expert receives from one renewal of every renewing member. */
export function getMonthlyNetTzs(group: Group, expert: Expert): number {
  return areRenewalsStopped(group, expert) ? 0 : group.renewingNetTzs;
}
