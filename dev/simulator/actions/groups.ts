import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, getMembershipId, GROUP_ICONS, MEMBER_CAP, type Group } from '@gwiji/domain';
import { z } from 'zod';
import { getGroupCollection } from '../../../functions/src/groups/groups';
import { updateGroup } from '../../../functions/src/groups/updateGroup';
import { getDataOrThrow } from '../../../functions/src/runtime/collections';
import { seedGroupHistory } from '../../seed/groupHistory';
import { writeSampleMembers } from '../../seed/sampleMembers';
import type { SimulatorContext } from '../context';
import { defineAction } from '../defineAction';
import { groupChatActions } from './groupChat';
import { GROUP_SECTION, groupIdField, memberFields } from './groupFields';
import { groupRenewalActions } from './groupRenewals';

/** Shorter than any month, so no sample member is already due for renewal. */
const ACCEPTANCE_SPREAD_DAYS = 25;

async function loadGroup({ services }: SimulatorContext, groupId: string): Promise<Group> {
  return getDataOrThrow(await getGroupCollection(services.firestore).doc(groupId).get());
}

async function requestToJoin(
  context: SimulatorContext,
  { groupId, studentId }: { groupId: string; studentId: string },
) {
  const { monthlyPriceTzs } = await loadGroup(context, groupId);
  const student = await context.getClient(studentId, 'student');
  const request = { requestId: randomUUID(), groupId, expectedPriceTzs: monthlyPriceTzs };
  const { state, paymentId } = await student.callFunction('requestMembership', request);
  return { state, paymentId, membershipId: getMembershipId(groupId, studentId) };
}

export const groupActions = {
  requestToJoin: defineAction({
    form: { section: GROUP_SECTION, title: 'Pay and request to join' },
    input: z.object(memberFields),
    run: requestToJoin,
  }),

  ...groupChatActions,
  ...groupRenewalActions,

  fillGroup: defineAction({
    form: { section: GROUP_SECTION, title: 'Fill the group with members' },
    input: z.object({
      groupId: groupIdField,
      seatCount: z.int().min(1).max(MEMBER_CAP.max).default(MEMBER_CAP.max),
    }),
    async run(context, { groupId, seatCount }) {
      const { expertId, name, subject, description, icon, monthlyPriceTzs, memberCap } = await loadGroup(
        context,
        groupId,
      );
      const details = {
        name,
        subject,
        description,
        icon,
        monthlyPriceTzs,
        memberCap: Math.max(memberCap, seatCount),
      };
      await updateGroup(context.services, expertId, { groupId, details });
      await writeSampleMembers(context.services, {
        groupId,
        seatCount,
        getAcceptedAt: (seatIndex) =>
          addMilliseconds(new Date(), -(seatIndex % ACCEPTANCE_SPREAD_DAYS) * DAY_MS),
      });
    },
  }),

  createGroup: defineAction({
    input: z.object({
      expertId: z.string(),
      name: z.string().default('ECG Reading Club'),
      subject: z.string().default('Cardiology'),
      description: z.string().default('One tracing a day, and a live review every Saturday.'),
      icon: z.enum(GROUP_ICONS).default('health'),
      monthlyPriceTzs: z.int().default(5_000),
      memberCap: z.int().default(200),
    }),
    async run(context, { expertId, ...details }) {
      const expert = await context.getClient(expertId, 'expert');
      return expert.callFunction('createGroup', { requestId: randomUUID(), details });
    },
  }),

  seedGroupHistory: defineAction({
    input: z.object({ expertId: z.string() }),
    run: (context, { expertId }) =>
      context.deadlineMutex.runExclusive(() => seedGroupHistory(context, expertId)),
  }),

  /** The student pays and the expert accepts. */
  addGroupMember: defineAction({
    input: z.object(memberFields),
    async run(context, { groupId, studentId }) {
      const { membershipId } = await requestToJoin(context, { groupId, studentId });
      const expert = await context.getClient((await loadGroup(context, groupId)).expertId, 'expert');
      await expert.callFunction('respondToMemberships', {
        groupId,
        studentIds: [studentId],
        decision: 'accept',
      });
      return { membershipId };
    },
  }),
};
