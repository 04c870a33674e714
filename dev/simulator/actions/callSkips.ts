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

  /** Moves the student's last heartbeat to `gapSeconds` before the expert's. */
  backdateStudentHeartbeat: defineAction({
    input: z.object({ callId: callIdField, gapSeconds: z.number() }),
    run: ({ services }, { callId, gapSeconds }) =>
      rewriteCallTimes(services, callId, (call, now) => {
        assertCallLive(call, now);
        const { expert } = call.lastHeartbeatAt;
        return {
          ...call,
          lastHeartbeatAt: { expert, student: addMilliseconds(expert, -gapSeconds * SECOND_MS) },
        };
      }),
  }),
};
