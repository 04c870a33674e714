import type { ChatPath, MessagePreview } from '../chat';
import type { StudentSummary } from '../common';
import type { GroupDetails } from './groupDetails';

export const MAX_PINNED_ANNOUNCEMENT_COUNT = 3;

export interface PinnedAnnouncement {
  /** Id of the message. */
  id: string;
  body: string;
  sentAt: Date;
}

/** Sums over the memberships of a group. They change in the same transaction as a membership. */
export interface MembershipTotals {
  activeMemberCount: number;
  requestCount: number;
  /** Sum of `netTzs` over the active memberships whose renewal is scheduled or pending. */
  renewingNetTzs: number;
}

export interface Group extends GroupDetails, MembershipTotals {
  id: string;
  expertId: string;
  /** An archived group takes no joins and no renewals. */
  isArchived: boolean;
  /** Only the expert may post. */
  isAnnouncementsOnly: boolean;
  /** The expert gets no notification for a message in this group. */
  isMuted: boolean;
  /** Newest first. */
  pinnedAnnouncements: PinnedAnnouncement[];
  /** `sentAt` of the newest announcement that was ever pinned; only later ones are added to the pins. */
  lastAnnouncementAt: Date | null;
  lastMessage: MessagePreview | null;
  expertUnreadCount: number;
  createdAt: Date;
  /** Equal to `createdAt` until the first message. */
  lastMessageAt: Date;
}

/** What a student sees of a group before joining. */
export type GroupListing = GroupDetails & Pick<Group, 'id'>;

export type MembershipState = 'requested' | 'active' | 'removed' | 'lapsed';
export type GroupRefundReason = 'requestRejected' | 'requestExpired' | 'groupArchived';

/** `cancelled` is the student's choice; `stopped` means that the server refused to charge. */
export type RenewalState = 'scheduled' | 'pending' | 'failed' | 'cancelled' | 'stopped';

/** The time that a member has paid for. */
export interface PaidPeriod {
  acceptedAt: Date;
  paidMonthCount: number;
  /** Start of the last paid day in East Africa Time. The renewal is due then. */
  paidUntil: Date;
  /** End of the `paidUntil` day, exclusive. */
  accessEndsAt: Date;
}

interface MembershipBase extends StudentSummary {
  /** `{groupId}_{studentId}`. A new request replaces the student's earlier membership. */
  id: string;
  groupId: string;
  expertId: string;
  /** The price at the time of the request, which every renewal also charges. */
  priceTzs: number;
  /** The expert's part of the latest payment. */
  netTzs: number;
  /** The payment of the request. */
  paymentId: string;
  requestedAt: Date;
  responseDeadlineAt: Date;
  sortName: string;
  searchPrefixes: string[];
}

type UnacceptedMembership = MembershipBase & Record<keyof PaidPeriod | 'renewalState', null>;

export interface JoinRequest extends UnacceptedMembership {
  state: 'requested';
  endReason: null;
}

export interface RefundedRequest extends UnacceptedMembership {
  state: 'removed';
  endReason: GroupRefundReason;
}

export interface AcceptedMembership extends MembershipBase, PaidPeriod {
  state: 'active' | 'removed' | 'lapsed';
  renewalState: RenewalState;
  endReason: 'removedByExpert' | null;
}

export type Membership = JoinRequest | RefundedRequest | AcceptedMembership;

export function getGroupPath(groupId: string): ChatPath {
  return `groups/${groupId}`;
}

export function getMembershipId(groupId: string, studentId: string): string {
  return `${groupId}_${studentId}`;
}
