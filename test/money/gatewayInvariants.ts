import { expect } from 'vitest';
import { listDocuments } from '../support/testServices';
import { sumField } from './sums';

function indexTransfers(transfers, idField, excludedIds) {
  return Object.fromEntries(
    transfers
      .filter((transfer) => !excludedIds.includes(transfer[idField]))
      .map(({ [idField]: id, operation, amountTzs, state }) => [id, { operation, amountTzs, state }]),
  );
}

/** Repeats the fee formula of the specification, so it does not depend on the code under test. */
function calculateRetainedNetTzs({ amountTzs, refundedTzs, feeBasisPoints }) {
  const grossTzs = amountTzs - refundedTzs;
  return grossTzs - Math.round((grossTzs * feeBasisPoints) / 10_000);
}

/**
 * Checks that the gateway moved exactly the money that the transfers, the rows and the duplicate refunds
 * record. It needs every transfer settled. `reversedTransferIds` are the transfers that the gateway
 * completed after failing them.
 */
export async function checkGatewayInvariants({ services, expertId, reversedTransferIds = [] }) {
  const transfers = await listDocuments(services, 'paymentTransfers');
  const rows = await listDocuments(services, 'walletTxns');
  const duplicateRefunds = await listDocuments(services, 'duplicateRefunds');
  const duplicateIds = duplicateRefunds.map(({ id }) => id);
  const cancelledIds = transfers.filter(({ state }) => state === 'cancelled').map(({ id }) => id);
  const getCompletedTransfers = (operation) =>
    transfers.filter((transfer) => transfer.operation === operation && transfer.state === 'completed');
  const sumCompletedRows = (...types) =>
    sumField(rows.filter(({ type, state }) => types.includes(type) && state === 'completed'));

  // The result of a cancelled transfer is unknown, so it is an unconfirmed duplicate.
  expect(indexTransfers(transfers, 'id', cancelledIds), 'transfers').toEqual(
    indexTransfers(services.paymentsGateway.getRecords(expertId), 'transferId', cancelledIds),
  );
  expect(
    duplicateRefunds.filter(({ isConfirmed }) => !isConfirmed).map(({ id }) => id),
    'unconfirmed duplicates',
  ).toEqual(cancelledIds);

  const reversedRefundIds = transfers
    .filter(({ id }) => reversedTransferIds.includes(id))
    .map(({ refundId }) => refundId);
  for (const { id, refundId } of duplicateRefunds)
    expect(reversedRefundIds, `cause of duplicate ${id}`).toContain(refundId);

  const payments = getCompletedTransfers('credit');
  for (const payment of payments) {
    const refunds = getCompletedTransfers('refund').filter(
      ({ id, paymentId }) => paymentId === payment.id && !duplicateIds.includes(id),
    );
    expect(sumField(refunds), `refunds of ${payment.id}`).toBe(payment.refundedTzs);
  }

  expect(sumCompletedRows('payment', 'refund'), 'net of the retained payments').toBe(
    payments.reduce((sum, payment) => sum + calculateRetainedNetTzs(payment), 0),
  );
  expect(
    sumCompletedRows('withdrawal') + sumField(getCompletedTransfers('payout')),
    'unrecorded payouts',
  ).toBe(0);
}
