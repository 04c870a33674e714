import { expect } from 'vitest';
import { requestWithdrawal } from '../../../functions/src/wallet/requestWithdrawal';
import { deliverPaymentEvent } from '../../support/paymentEvents';
import { listDocuments } from '../../support/testServices';
import {
  buildTopUpEvent,
  buildWithdrawalRequest,
  createPayoutMethod,
  getWalletAmounts,
  setWithdrawalFeeBands,
} from '../../support/wallet';
import { sumField } from '../sums';

/** Smaller withdrawals are free, so they have no fee row. */
const FEE_BAND = { minAmountTzs: 5_000, feeTzs: 234 };

export async function setUp(model) {
  await setWithdrawalFeeBands(model.services, [FEE_BAND]);
  model.payoutMethodId = await createPayoutMethod(model.services, model.expertId);
  model.withdrawals = [];
  model.topUpEvents = [];
}

export const operations = {
  requestWithdrawal: {
    weight: 6,
    async run({ services, expertId, payoutMethodId, withdrawals, chooseInteger, chooseItem }) {
      const { balanceTzs, pendingTzs } = await getWalletAmounts(services, expertId);
      const availableTzs = balanceTzs + pendingTzs;
      const boundaryTzs = chooseItem([999, 1_000, availableTzs, availableTzs + 1]);
      const amountTzs = chooseItem([boundaryTzs, chooseInteger(1_000, 15_000)]);
      const feeTzs = amountTzs >= FEE_BAND.minAmountTzs ? FEE_BAND.feeTzs : 0;
      const request = buildWithdrawalRequest(payoutMethodId, amountTzs, feeTzs);

      const response = requestWithdrawal(services, expertId, request);

      if (amountTzs < 1_000) {
        await expect(response).rejects.toMatchObject({ errorCode: 'withdrawalBelowMinimum' });
      } else if (amountTzs > availableTzs) {
        await expect(response).rejects.toMatchObject({ errorCode: 'insufficientBalance' });
      } else {
        await expect(response).resolves.toHaveProperty('withdrawalId');
        withdrawals.push({ ...(await response), request, amountTzs });
      }
    },
  },

  repeatWithdrawalRequest: {
    weight: 2,
    async run({ services, expertId, withdrawals, chooseItem }) {
      const { request, withdrawalId } = chooseItem(withdrawals) ?? {};
      if (request)
        await expect(requestWithdrawal(services, expertId, request)).resolves.toMatchObject({ withdrawalId });
    },
  },

  deliverTopUp: {
    weight: 2,
    async run({ services, expertId, topUpEvents, chooseInteger }) {
      const event = buildTopUpEvent(expertId, chooseInteger(1, 30_000));
      topUpEvents.push(event);
      await deliverPaymentEvent(services, event);
    },
  },

  repeatTopUp: {
    weight: 1,
    async run({ services, topUpEvents, chooseItem }) {
      const event = chooseItem(topUpEvents);
      if (event) await deliverPaymentEvent(services, event);
    },
  },
};

export async function checkInvariants({ services, expertId, withdrawals, topUpEvents }) {
  const rows = await listDocuments(services, 'walletTxns');
  const earnedTzs = sumField(rows.filter(({ type }) => type === 'payment' || type === 'refund'));
  const completedIds = services.paymentsGateway
    .getRecords(expertId)
    .filter(({ state }) => state === 'completed')
    .map(({ transferId }) => transferId);
  const withdrawnTzs = sumField(
    withdrawals.filter(({ withdrawalId }) => completedIds.includes(withdrawalId)),
  );

  expect(await getWalletAmounts(services, expertId), 'wallet against the model').toEqual({
    balanceTzs: earnedTzs + sumField(topUpEvents) - withdrawnTzs,
    pendingTzs: 0,
  });
}
