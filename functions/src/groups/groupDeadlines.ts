import { isLapseDue, type Membership } from '@gwiji/domain';
import { processDueRecords } from '../deadlines/dueRecords';
import { executeTransfers } from '../payments/executeTransfer';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getMembership, getMembershipCollection, saveMembership, type StoredMembership } from './memberships';
import { refundRequests } from './refundRequests';
import { renewMembership } from './renewMembership';

async function expireRequest(services: ServerServices, membershipId: string): Promise<void> {
  const refunds = await runTransaction(services, async (context) => {
    const membership = await getMembership(context, membershipId);
    if (membership.state !== 'requested' || context.now < membership.responseDeadlineAt) return [];
    return refundRequests(context, [membership], 'requestExpired');
  });
  await executeTransfers(services, refunds);
}

function lapseMembership(services: ServerServices, membershipId: string): Promise<void> {
  return runTransaction(services, async (context) => {
    const membership = await getMembership(context, membershipId);
    if (membership.state === 'active' && isLapseDue(membership, context.now))
      saveMembership(context, membership, { ...membership, state: 'lapsed' });
  });
}

async function processMembership(services: ServerServices, membership: Membership): Promise<void> {
  if (membership.state !== 'active') return expireRequest(services, membership.id);
  if (membership.renewalState === 'scheduled') await renewMembership(services, membership);
  if (services.clock.getNow() >= membership.accessEndsAt) await lapseMembership(services, membership.id);
}

/** Refunds unanswered join requests, charges due renewals and lapses memberships whose paid time has ended. */
export function processDueMemberships(services: ServerServices): Promise<void> {
  return processDueRecords<StoredMembership>({
    query: getMembershipCollection(services.firestore),
    deadlineField: 'nextDeadlineAt',
    now: services.clock.getNow(),
    processRecord: (membership) => processMembership(services, membership),
  });
}
