import {
  addCalendarMonths,
  addMilliseconds,
  DAY_MS,
  getMembershipId,
  getStartOfDay,
  type AcceptedMembership,
} from '@gwiji/domain';
import { z } from 'zod';
import { assertActive, getMembership, saveMembership } from '../../../functions/src/groups/memberships';
import { renewMembership } from '../../../functions/src/groups/renewMembership';
import { runTransaction } from '../../../functions/src/runtime/transaction';
import type { ServerServices } from '../../../functions/src/services/serverServices';
import { GATEWAY_OUTCOMES } from '../../../test/fakes/paymentsGateway';
import { defineAction } from '../defineAction';
import { GROUP_SECTION, memberFields } from './groupFields';

/** Moves the stored dates of an active membership so that its last paid day contains `instant`. */
function movePaidUntil(
  services: ServerServices,
  membershipId: string,
  instant: Date,
): Promise<AcceptedMembership> {
  return runTransaction(services, async (context) => {
    const membership = await getMembership(context, membershipId);
    assertActive(membership);
    const paidUntil = getStartOfDay(instant);
    const movedMembership = {
      ...membership,
      acceptedAt: addCalendarMonths(paidUntil, -membership.paidMonthCount),
      paidUntil,
      accessEndsAt: addMilliseconds(paidUntil, DAY_MS),
    };
    saveMembership(context, membership, movedMembership);
    return movedMembership;
  });
}

export const groupRenewalActions = {
  skipToRenewal: defineAction({
    form: { section: GROUP_SECTION, title: 'Fail or pay a renewal today' },
    input: z.object({ ...memberFields, outcome: z.enum(GATEWAY_OUTCOMES).default('failed') }),
    run: ({ services, gateway, deadlineMutex }, { groupId, studentId, outcome }) =>
      deadlineMutex.runExclusive(async () => {
        const membership = await movePaidUntil(services, getMembershipId(groupId, studentId), new Date());
        if (membership.renewalState !== 'scheduled') return;
        gateway.queueOutcome(membership.expertId, outcome);
        await renewMembership(services, membership);
      }),
  }),

  cancelRenewal: defineAction({
    form: { section: GROUP_SECTION, title: 'Cancel the renewal' },
    input: z.object(memberFields),
    async run(context, { groupId, studentId }) {
      const student = await context.getClient(studentId, 'student');
      await student.callFunction('cancelRenewal', { groupId });
    },
  }),

  skipPastPaidUntil: defineAction({
    form: { section: GROUP_SECTION, title: 'Skip past the paid-until day' },
    input: z.object(memberFields),
    async run({ services }, { groupId, studentId }) {
      await movePaidUntil(
        services,
        getMembershipId(groupId, studentId),
        addMilliseconds(new Date(), -DAY_MS),
      );
    },
  }),
};
