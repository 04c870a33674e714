import { formatTzs } from '@gwiji/domain';
import { z } from 'zod';
import { postSignedJson } from '../../../functions/src/services/signedHttp';
import { GATEWAY_OUTCOMES } from '../../../test/fakes/paymentsGateway';
import { getDevSetting } from '../../functions/devSettings';
import { getFunctionUrl } from '../../stackAddresses';
import { defineAction, defineSelectField } from '../defineAction';
import { expertIdField, MAX_OPTION_COUNT } from './fields';

const SECTION = 'Payment service';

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
    form: { section: SECTION, title: 'Set the outcome of the next transfer' },
    input: z.object({ expertId: expertIdField, outcome: z.enum(GATEWAY_OUTCOMES).default('pending') }),
    run: async ({ gateway }, { expertId, outcome }) => gateway.queueOutcome(expertId, outcome),
  }),

  sendPaymentEvent: defineAction({
    form: { section: SECTION, title: 'Send a callback' },
    input: z.object({
      transferId: transferIdField,
      state: z.enum(['completed', 'failed']).default('completed'),
    }),
    async run({ gateway }, { transferId, state }) {
      const payload = gateway.settleTransfer(transferId, state);
      await postSignedJson({
        url: getFunctionUrl('handlePaymentEvent'),
        secret: getDevSetting('PAYMENTS_SECRET'),
        payload,
      });
    },
  }),

  getGatewayRecords: defineAction({
    input: z.object({ expertId: z.string() }),
    run: async ({ gateway }, { expertId }) => gateway.getRecords(expertId),
  }),
};
