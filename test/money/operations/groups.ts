import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@gwiji/domain';
import { expect } from 'vitest';
import { processDeadlines } from '../../../functions/src/deadlines/processDeadlines';
import { archiveGroup } from '../../../functions/src/groups/archiveGroup';
import { cancelRenewal } from '../../../functions/src/groups/cancelRenewal';
import { createGroup } from '../../../functions/src/groups/createGroup';
import { removeMember } from '../../../functions/src/groups/removeMember';
import { requestMembership } from '../../../functions/src/groups/requestMembership';
import { respondToMemberships } from '../../../functions/src/groups/respondToMemberships';
import { GROUP_DETAILS } from '../../support/groups';
import { listDocuments } from '../../support/testServices';

/** Below the number of students, so a group can fill. */
const MEMBER_CAP = 4;

async function openGroup(model) {
  const details = { ...GROUP_DETAILS, memberCap: MEMBER_CAP };
  model.groupId = (
    await createGroup(model.services, model.expertId, { requestId: randomUUID(), details })
  ).groupId;
}

async function requestAtRandomPrice({ services, groupId, chooseInteger }, studentId) {
  const expectedPriceTzs = chooseInteger(1_000, 20_000);
  await services.firestore.doc(`groups/${groupId}`).update({ monthlyPriceTzs: expectedPriceTzs });
  await requestMembership(services, studentId, { requestId: randomUUID(), groupId, expectedPriceTzs });
}

/** The group starts with two members, so a short run also reaches renewals. */
export async function setUp(model) {
  await openGroup(model);
  const { services, expertId, groupId } = model;
  const studentIds = model.studentIds.slice(0, 2);
  for (const studentId of studentIds) await requestAtRandomPrice(model, studentId);
  await respondToMemberships(services, expertId, { groupId, studentIds, decision: 'accept' });
}

/** Defines an operation on a random membership that has `state`. */
function defineMembershipOperation(weight, state, run) {
  return {
    weight,
    async run(model) {
      // Ids are random, but prices follow from the seed, so this order is reproducible.
      const memberships = (await listDocuments(model.services, 'memberships'))
        .filter((membership) => membership.state === state)
        .sort((first, second) => first.priceTzs - second.priceTzs);
      const membership = model.chooseItem(memberships);
      if (membership) await run(model, membership);
    },
  };
}

function defineAnswerOperation(weight, decision) {
  return defineMembershipOperation(weight, 'requested', ({ services, expertId }, { groupId, studentId }) =>
    respondToMemberships(services, expertId, { groupId, studentIds: [studentId], decision }),
  );
}

export const operations = {
  requestMembership: {
    weight: 7,
    run: (model) => requestAtRandomPrice(model, model.chooseItem(model.studentIds)),
  },

  acceptRequest: defineAnswerOperation(5, 'accept'),
  rejectRequest: defineAnswerOperation(1, 'reject'),

  removeMember: defineMembershipOperation(1, 'active', ({ services, expertId }, { id }) =>
    removeMember(services, expertId, { membershipId: id }),
  ),

  cancelRenewal: defineMembershipOperation(1, 'active', ({ services }, { groupId, studentId }) =>
    cancelRenewal(services, studentId, { groupId }),
  ),

  skipToRenewal: defineMembershipOperation(3, 'active', ({ services, chooseInteger }, { paidUntil }) => {
    services.clock.setNow(Math.max(services.clock.getNow(), paidUntil) + chooseInteger(0, 1) * DAY_MS);
    return processDeadlines(services);
  }),

  replaceGroup: {
    weight: 1,
    async run(model) {
      await archiveGroup(model.services, model.expertId, { groupId: model.groupId });
      await openGroup(model);
    },
  },
};

function checkGroupTotals(group, memberships) {
  const members = memberships.filter(({ state }) => state === 'active');
  const renewingMembers = members.filter(({ renewalState }) => renewalState === 'scheduled');
  expect(group).toMatchObject({
    activeMemberCount: members.length,
    requestCount: memberships.filter(({ state }) => state === 'requested').length,
    renewingNetTzs: renewingMembers.reduce((sum, { netTzs }) => sum + netTzs, 0),
  });
  expect(group.activeMemberCount + group.requestCount).toBeLessThanOrEqual(MEMBER_CAP);
}

/** A student has paid for exactly the months of the membership, and nothing for a refunded request. */
function checkRetainedPayments({ id, state, paymentId, priceTzs, paidMonthCount }, payments) {
  const retainedTzs = payments
    .filter((payment) => payment.id === paymentId || payment.purchaseDetails?.joinPaymentId === paymentId)
    .reduce((sum, { amountTzs, refundedTzs }) => sum + amountTzs - refundedTzs, 0);
  const expectedMonthCount = state === 'requested' ? 1 : (paidMonthCount ?? 0);
  expect(retainedTzs, `payments of membership ${id}`).toBe(expectedMonthCount * priceTzs);
}

export async function checkInvariants({ services }) {
  const memberships = await listDocuments(services, 'memberships');
  const payments = (await listDocuments(services, 'paymentTransfers')).filter(
    ({ source, state }) => source === 'group' && state === 'completed',
  );
  for (const membership of memberships) checkRetainedPayments(membership, payments);
  for (const group of await listDocuments(services, 'groups'))
    checkGroupTotals(
      group,
      memberships.filter(({ groupId }) => groupId === group.id),
    );
}
