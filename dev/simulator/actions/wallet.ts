import { randomUUID } from 'node:crypto';
import { savePayoutMethodRequestSchema, withdrawalRequestSchema } from '@gwiji/domain';
import { z } from 'zod';
import { bulkPaymentsSchema, seedBulkPayments } from '../../seed/bulkPayments';
import { createIsolatedProject } from '../../seed/isolatedProject';
import { SAMPLE_MOBILE_ACCOUNT, seedWalletHistory } from '../../seed/walletHistory';
import { defineAction } from '../defineAction';
import { postPaymentEvent } from '../paymentEvents';
import { expertIdField } from './fields';
import { PAYMENT_SECTION } from './payments';

export const walletActions = {
  topUpWallet: defineAction({
    form: { section: PAYMENT_SECTION, title: 'Top up the wallet' },
    input: z.object({ expertId: expertIdField, amountTzs: z.int().positive().default(20_000) }),
    run: (_context, topUp) => postPaymentEvent({ type: 'topUp', topUpId: randomUUID(), ...topUp }),
  }),

  setAccountHolder: defineAction({
    form: { section: PAYMENT_SECTION, title: 'Set the holder of new payout methods' },
    input: z.object({ expertId: expertIdField, holderName: z.string().min(1).default('JOSEPH MREMA') }),
    run: async ({ gateway }, { expertId, holderName }) => gateway.setHolderName(expertId, holderName),
  }),

  savePayoutMethod: defineAction({
    input: z.object({
      expertId: z.string(),
      account: savePayoutMethodRequestSchema.default(SAMPLE_MOBILE_ACCOUNT),
    }),
    async run(context, { expertId, account }) {
      return (await context.getClient(expertId, 'expert')).callFunction('savePayoutMethod', account);
    },
  }),

  requestWithdrawal: defineAction({
    input: withdrawalRequestSchema.extend({
      expertId: z.string(),
      requestId: z.string().default(randomUUID),
    }),
    async run(context, { expertId, ...request }) {
      return (await context.getClient(expertId, 'expert')).callFunction('requestWithdrawal', request);
    },
  }),

  seedBulkPayments: defineAction({
    input: bulkPaymentsSchema,
    run: ({ services }, options) => seedBulkPayments(services.firestore, options),
  }),

  seedIsolatedProject: defineAction({
    input: bulkPaymentsSchema,
    run: ({ services }, options) =>
      createIsolatedProject(services, options.expertId, (firestore) => seedBulkPayments(firestore, options)),
  }),

  seedWalletHistory: defineAction({
    input: z.object({ expertId: z.string() }),
    run: (context, { expertId }) => seedWalletHistory(context, expertId),
  }),
};
