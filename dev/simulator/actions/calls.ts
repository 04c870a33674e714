import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@gwiji/domain';
import { z } from 'zod';
import { getCallCollection } from '../../../functions/src/calls/calls';
import { getDataOrThrow } from '../../../functions/src/runtime/collections';
import { seedCallHistory } from '../../seed/callHistory';
import type { SimulatorContext } from '../context';
import { defineAction } from '../defineAction';
import { startHeartbeats, stopHeartbeats } from '../heartbeats';
import { CALL_SECTION, callIdField } from './callFields';
import { callSkipActions } from './callSkips';
import { expertIdField, studentIdField } from './fields';
import { getPublicProfileOrThrow } from './students';

async function getCallAndStudent(context: SimulatorContext, callId: string) {
  const call = getDataOrThrow(await getCallCollection(context.services.firestore).doc(callId).get());
  return { call, student: await context.getClient(call.studentId, 'student') };
}

export const callActions = {
  bookCall: defineAction({
    form: { section: CALL_SECTION, title: 'Book a call' },
    input: z.object({
      expertId: expertIdField,
      studentId: studentIdField,
      minutes: z.number().default(10),
      startsInMinutes: z.number().min(0).default(0),
    }),
    async run(context, { expertId, studentId, minutes, startsInMinutes }) {
      const profile = await getPublicProfileOrThrow(context, { expertId, studentId });
      const student = await context.getClient(studentId, 'student');
      const { refId, ...payment } = await student.callFunction('bookCall', {
        requestId: randomUUID(),
        expertId,
        minutes,
        expectedPriceTzs: minutes * profile.callRatePerMinTzs,
        scheduledAt: addMilliseconds(new Date(), startsInMinutes * MINUTE_MS).toISOString(),
      });
      return { ...payment, callId: refId };
    },
  }),

  ringCall: defineAction({
    form: { section: CALL_SECTION, title: 'Ring and stay in the call' },
    input: z.object({ callId: callIdField }),
    async run(context, { callId }) {
      const { student } = await getCallAndStudent(context, callId);
      await student.callFunction('initiateCall', { callId });
      await startHeartbeats(student, callId);
    },
  }),

  requestExtension: defineAction({
    form: { section: CALL_SECTION, title: 'Pay for more minutes' },
    input: z.object({ callId: callIdField, minutes: z.number().default(5) }),
    async run(context, { callId, minutes }) {
      const { call, student } = await getCallAndStudent(context, callId);
      const expectedPriceTzs = minutes * call.ratePerMinTzs;
      return student.callFunction('requestExtension', {
        requestId: randomUUID(),
        callId,
        minutes,
        expectedPriceTzs,
      });
    },
  }),

  hangUpCall: defineAction({
    form: { section: CALL_SECTION, title: 'Hang up' },
    input: z.object({ callId: callIdField }),
    async run(context, { callId }) {
      const { student } = await getCallAndStudent(context, callId);
      return student.callFunction('endCall', { callId });
    },
  }),

  dropCall: defineAction({
    form: { section: CALL_SECTION, title: 'Drop the connection' },
    input: z.object({ callId: callIdField }),
    async run(context, { callId }) {
      const { student } = await getCallAndStudent(context, callId);
      stopHeartbeats(student, callId);
    },
  }),

  sendHeartbeats: defineAction({
    form: { section: CALL_SECTION, title: 'Send heartbeats again' },
    input: z.object({ callId: callIdField }),
    async run(context, { callId }) {
      const { student } = await getCallAndStudent(context, callId);
      await startHeartbeats(student, callId);
    },
  }),

  ...callSkipActions,

  /** Accepts the ring and stays in the call, as the expert's other phone would. */
  acceptCall: defineAction({
    input: z.object({ expertId: z.string(), callId: z.string() }),
    async run(context, { expertId, callId }) {
      const expert = await context.getClient(expertId, 'expert');
      await expert.callFunction('acceptCall', { callId });
      await startHeartbeats(expert, callId);
    },
  }),

  seedCallHistory: defineAction({
    input: z.object({ expertId: z.string() }),
    run: (context, { expertId }) =>
      context.deadlineMutex.runExclusive(() => seedCallHistory(context, expertId)),
  }),
};
