import { setTimeout } from 'node:timers/promises';
import { formatTzs, PAYOUT_FAILURE_REASONS, SECOND_MS } from '@gwiji/domain';
import { z } from 'zod';
import { GATEWAY_OUTCOMES } from '../../../test/fakes/paymentsGateway';
import { defineAction, defineSelectField } from '../defineAction';
import { postPaymentEvent } from '../paymentEvents';
import { expertIdField, MAX_OPTION_COUNT } from './fields';

export const PAYMENT_SECTION = 'Payment service';

/** The direct answer to a transfer, and the callbacks that follow it. */
const SCENARIOS = {
  pendingThenCompleted: { outcome: 'pending', finalState: 'completed', callbackDelaysSeconds: [5] },
  pendingThenFailed: { outcome: 'pending', finalState: 'failed', callbackDelaysSeconds: [5] },
  duplicateCallback: { outcome: 'pending', finalState: 'completed', callbackDelaysSeconds: [5, 5, 10] },
  // The retry after one minute settles the transfer before this callback arrives.
  lateCallback: { outcome: 'timeoutAfterSuccess', finalState: 'completed', callbackDelaysSeconds: [90] },
  failedThenCompleted: { outcome: 'failed', finalState: 'completed', callbackDelaysSeconds: [15] },
} as const;
const SCENARIO_NAMES = Object.keys(SCENARIOS) as (keyof typeof SCENARIOS)[];

const failureReasonField = z.enum(PAYOUT_FAILURE_REASONS).default('declinedByProvider');

const transferIdField = defineSelectField('Transfer', async ({ gateway }, expertId) =>
  gateway
    .getRecords(expertId)
    .slice(-MAX_OPTION_COUNT)
    .reverse()
    .map(({ transferId, operation, amountTzs, state }) => ({
      value: transferId,
      label: `${operation} · ${formatTzs(amountTzs)} · ${state}`,
    })),
);

export const paymentActions = {
  queueGatewayOutcome: defineAction({
    form: { section: PAYMENT_SECTION, title: 'Set the outcome of the next transfer' },
    input: z.object({
      expertId: expertIdField,
      outcome: z.enum(GATEWAY_OUTCOMES).default('pending'),
      failureReason: failureReasonField,
    }),
    run: async ({ gateway }, { expertId, outcome, failureReason }) =>
      gateway.queueOutcome(expertId, outcome, { failureReason }),
  }),

  queueGatewayScenario: defineAction({
    form: { section: PAYMENT_SECTION, title: 'Schedule callbacks for the next transfer' },
    input: z.object({
      expertId: expertIdField,
      scenario: z.enum(SCENARIO_NAMES).default('pendingThenCompleted'),
      failureReason: failureReasonField,
    }),
    async run({ gateway }, { expertId, scenario, failureReason }) {
      const { outcome, finalState, callbackDelaysSeconds } = SCENARIOS[scenario];
      const sendCallback = (transferId: string) =>
        postPaymentEvent(gateway.settleTransfer(transferId, finalState, failureReason)).catch(console.error);

      gateway.queueOutcome(expertId, outcome, {
        failureReason,
        onTransfer(transferId) {
          for (const delaySeconds of callbackDelaysSeconds) {
            void setTimeout(delaySeconds * SECOND_MS, transferId, { ref: false }).then(sendCallback);
          }
        },
      });
    },
  }),

  sendPaymentEvent: defineAction({
    form: { section: PAYMENT_SECTION, title: 'Send a callback' },
    input: z.object({
      transferId: transferIdField,
      state: z.enum(['completed', 'failed']).default('completed'),
      failureReason: failureReasonField,
    }),
    run: ({ gateway }, { transferId, state, failureReason }) =>
      postPaymentEvent(gateway.settleTransfer(transferId, state, failureReason)),
  }),

  getGatewayRecords: defineAction({
    input: z.object({ expertId: z.string() }),
    run: async ({ gateway }, { expertId }) => gateway.getRecords(expertId),
  }),
};
