import { expect } from 'vitest';
import { listDocuments } from '../support/testServices';
import { sumField } from './sums';

function indexTransfers(transfers, idField) {
  return Object.fromEntries(
    transfers.map(({ [idField]: id, operation, amountTzs, state }) => [id, { operation, amountTzs, state }]),
  );
}

/** Repeats the fee formula of the specification, so it does not depend on the code under test. */
function calculateRetainedNetTzs({ amountTzs, refundedTzs, feeBasisPoints }) {
  const grossTzs = amountTzs - refundedTzs;
  return grossTzs - Math.round((grossTzs * feeBasisPoints) / 10_000);
}

/**
 * Checks that the gateway moved exactly the money that the transfers and the rows record. It needs every
 * transfer settled. `reversedTransferIds` are the transfers that the gateway completed after failing them.
 */
export async function checkGatewayInvariants({ services, expertId, reversedTransferIds = [] }) {
  const transfers = await listDocuments(services, 'paymentTransfers');
  const rows = await listDocuments(services, 'walletTxns');
  const getCompletedTransfers = (operation) =>
    transfers.filter((transfer) => transfer.operation === operation && transfer.state === 'completed');
  const sumCompletedRows = (...types) =>
    sumField(rows.filter(({ type, state }) => types.includes(type) && state === 'completed'));

  expect(indexTransfers(transfers, 'id'), 'transfers').toEqual(
    indexTransfers(services.paymentsGateway.getRecords(expertId), 'transferId'),
  );

  const payments = getCompletedTransfers('credit');
  for (const payment of payments) {
    const refunds = getCompletedTransfers('refund').filter(({ paymentId }) => paymentId === payment.id);
    const distinctRefunds = [...new Map(refunds.map((refund) => [refund.refundId, refund])).values()];
    const regularRefunds = refunds.filter(({ id }) => !reversedTransferIds.includes(id));
    expect(sumField(distinctRefunds), `refunds owed for ${payment.id}`).toBe(payment.refundedTzs);
    expect(sumField(regularRefunds), `refunds paid for ${payment.id}`).toBeLessThanOrEqual(
      payment.refundedTzs,
    );
  }

  expect(sumCompletedRows('payment', 'refund'), 'net of the retained payments').toBe(
    payments.reduce((sum, payment) => sum + calculateRetainedNetTzs(payment), 0),
  );
  expect(
    sumCompletedRows('withdrawal') + sumField(getCompletedTransfers('payout')),
    'unrecorded payouts',
  ).toBe(0);
}
