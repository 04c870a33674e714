import { addMilliseconds, EXTENSION_WINDOW_SECONDS, getPaidEndAt, SECOND_MS } from '@gwiji/domain';
import { z } from 'zod';
import { assertCallLive } from '../../../functions/src/calls/calls';
import { backdateCall, rewriteCallTimes } from '../callTimes';
import { defineAction } from '../defineAction';
import { CALL_SECTION, callIdField } from './callFields';

export const callSkipActions = {
  skipToCallStart: defineAction({
    form: { section: CALL_SECTION, title: 'Skip to the booked time' },
    input: z.object({ callId: callIdField }),
    run: ({ services }, { callId }) =>
      rewriteCallTimes(services, callId, (call, now) =>
        backdateCall(call, Math.max(0, call.scheduledAt.getTime() - now.getTime())),
      ),
  }),

  skipToCallEnd: defineAction({
    form: { section: CALL_SECTION, title: 'Skip to the last two minutes' },
    input: z.object({
      callId: callIdField,
      remainingSeconds: z.number().min(0).default(EXTENSION_WINDOW_SECONDS),
    }),
    run: ({ services }, { callId, remainingSeconds }) =>
      rewriteCallTimes(services, callId, (call, now) => {
        assertCallLive(call, now);
        return backdateCall(
          call,
          getPaidEndAt(call).getTime() - now.getTime() - remainingSeconds * SECOND_MS,
        );
      }),
  }),

  backdateHeartbeat: defineAction({
    input: z.object({ callId: callIdField, party: z.enum(['expert', 'student']), ageSeconds: z.number() }),
    run: ({ services }, { callId, party, ageSeconds }) =>
      rewriteCallTimes(services, callId, (call, now) => {
        assertCallLive(call, now);
        const heartbeatAt = addMilliseconds(now, -ageSeconds * SECOND_MS);
        return { ...call, lastHeartbeatAt: { ...call.lastHeartbeatAt, [party]: heartbeatAt } };
      }),
  }),
};
