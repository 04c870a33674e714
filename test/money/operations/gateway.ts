import { MINUTE_MS } from '@gwiji/domain';
import { expect } from 'vitest';
import { processDeadlines } from '../../../functions/src/deadlines/processDeadlines';
import { deliverPaymentEvent, settleAtGateway } from '../../support/paymentEvents';

const FINAL_STATES = ['completed', 'failed'];
const TIME_STEPS_MINUTES = [1, 2, 10, 60, 24 * 60, 50 * 60];

export function setUp(model) {
  model.reversedTransferIds = [];
}

/** Defines an operation on a random gateway record that has one of `states`. */
function defineRecordOperation(weight, states, run) {
  return {
    weight,
    async run(model) {
      const records = model.services.paymentsGateway.getRecords(model.expertId);
      const record = model.chooseItem(records.filter(({ state }) => states.includes(state)));
      if (record) await run(model, record);
    },
  };
}

export const operations = {
  settleWithCallback: defineRecordOperation(2, ['pending'], ({ services, chooseItem }, { transferId }) =>
    settleAtGateway(services, transferId, chooseItem(FINAL_STATES)),
  ),

  settleWithoutCallback: defineRecordOperation(1, ['pending'], ({ services, chooseItem }, { transferId }) =>
    services.paymentsGateway.settleTransfer(transferId, chooseItem(FINAL_STATES)),
  ),

  completeWhilePaused: defineRecordOperation(
    1,
    ['pending'],
    async ({ services, expertId }, { transferId }) => {
      const expertReference = services.firestore.doc(`experts/${expertId}`);
      await expertReference.update({ bookingsPaused: true });
      await settleAtGateway(services, transferId, 'completed');
      await expertReference.update({ bookingsPaused: false });
    },
  ),

  completeAfterFailure: defineRecordOperation(1, ['failed'], async (model, { transferId }) => {
    model.reversedTransferIds.push(transferId);
    await settleAtGateway(model.services, transferId, 'completed');
  }),

  repeatCallback: defineRecordOperation(2, FINAL_STATES, ({ services }, { transferId, state }) =>
    settleAtGateway(services, transferId, state),
  ),

  deliverOutdatedCallback: defineRecordOperation(1, ['completed'], ({ services, chooseItem }, record) =>
    deliverPaymentEvent(services, { ...record, type: 'transfer', state: chooseItem(['pending', 'failed']) }),
  ),

  deliverWrongAmount: defineRecordOperation(1, ['pending', 'failed'], async ({ services }, record) => {
    const event = { ...record, type: 'transfer', state: 'completed', amountTzs: record.amountTzs + 1 };
    expect((await deliverPaymentEvent(services, event)).result).toBe('amountMismatch');
  }),

  processDeadlines: {
    weight: 2,
    async run({ services, chooseItem }) {
      services.clock.advanceTime(chooseItem(TIME_STEPS_MINUTES) * MINUTE_MS);
      await processDeadlines(services);
    },
  },
};
