import { NOTIFICATION_PREFERENCES, pushMessageSchema, RING_TIMEOUT_MS } from '@gwiji/domain';
import { z } from 'zod';
import { processDeadlines } from '../../../functions/src/deadlines/processDeadlines';
import { getNotificationCollection } from '../../../functions/src/notifications/notifications';
import { getExpertCollection } from '../../../functions/src/profiles/experts';
import { getDataOrThrow } from '../../../functions/src/runtime/collections';
import { backdateCall, rewriteCallTimes } from '../callTimes';
import type { SimulatorContext } from '../context';
import { defineAction, defineSelectField } from '../defineAction';
import { callIdField } from './callFields';
import { callActions } from './calls';
import { expertIdField, listNewestRecords, studentIdField } from './fields';
import { groupActions } from './groups';
import { questionActions } from './questions';

const SECTION = 'Notifications';

async function listNewestNotifications({ services }: SimulatorContext, expertId: string) {
  return listNewestRecords(getNotificationCollection(services.firestore), expertId);
}

const notificationIdField = defineSelectField('Notification', async (context, expertId) =>
  (await listNewestNotifications(context, expertId)).map(({ id, title, body }) => ({
    value: id,
    label: `${title} · ${body}`,
  })),
);

export const notificationActions = {
  runNotificationScript: defineAction({
    form: { section: SECTION, title: 'Send a question, a new member and a ring' },
    input: z.object({ expertId: expertIdField, studentId: studentIdField }),
    async run(context, { expertId, studentId }) {
      await questionActions.askQuestion.run(context, { expertId, studentId });
      const { groupId } = await groupActions.createGroup.run(context, { expertId, name: 'Exam Revision' });
      await groupActions.addGroupMember.run(context, { groupId, studentId });
      const { callId } = await callActions.bookCall.run(context, { expertId, studentId });
      await callActions.ringCall.run(context, { callId });
    },
  }),

  openNotification: defineAction({
    form: { section: SECTION, title: 'Tap the notification' },
    input: z.object({ notificationId: notificationIdField }),
    async run({ services: { firestore }, pushEvents }, { notificationId }) {
      const notification = getDataOrThrow(
        await getNotificationCollection(firestore).doc(notificationId).get(),
      );
      const { id, pushToken } = getDataOrThrow(
        await getExpertCollection(firestore).doc(notification.expertId).get(),
      );
      if (!pushToken) throw new Error(`Expert ${id} has no pushToken; sign in to the app first.`);
      pushEvents.addEvent(pushToken, { kind: 'open', message: pushMessageSchema.parse(notification) });
    },
  }),

  skipToFallback: defineAction({
    form: { section: SECTION, title: 'Skip to the SMS or e-mail' },
    input: z.object({ expertId: expertIdField }),
    async run(context, { expertId }) {
      const notifications = getNotificationCollection(context.services.firestore);
      for (const { id, fallbackAt } of await listNewestNotifications(context, expertId)) {
        if (fallbackAt) await notifications.doc(id).update({ fallbackAt: new Date() });
      }
    },
  }),

  skipToMissedCall: defineAction({
    form: { section: SECTION, title: 'Skip to the end of the ring' },
    input: z.object({ callId: callIdField }),
    async run({ services, deadlineMutex }, { callId }) {
      await rewriteCallTimes(services, callId, (call) => backdateCall(call, RING_TIMEOUT_MS));
      await deadlineMutex.runExclusive(() => processDeadlines(services));
    },
  }),

  setDisabledNotifications: defineAction({
    input: z.object({ expertId: z.string(), preferences: z.array(z.enum(NOTIFICATION_PREFERENCES)) }),
    async run({ services }, { expertId, preferences }) {
      await getExpertCollection(services.firestore)
        .doc(expertId)
        .update({ disabledNotifications: preferences });
    },
  }),
};
