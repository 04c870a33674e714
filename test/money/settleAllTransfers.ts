import { HOUR_MS } from '@gwiji/domain';
import { processDeadlines } from '../../functions/src/deadlines/processDeadlines';
import { listDocuments } from '../support/testServices';

const MAX_ROUND_COUNT = 10;

/** Ends all gateway faults and runs the schedule until no transfer is open. No callback is delivered. */
export async function settleAllTransfers({ services, expertId }) {
  const gateway = services.paymentsGateway;
  gateway.clearOutcomes(expertId);
  for (const { transferId, state } of gateway.getRecords(expertId)) {
    if (state === 'pending') gateway.settleTransfer(transferId, 'completed');
  }

  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    services.clock.advanceTime(HOUR_MS);
    await processDeadlines(services);
    const transfers = await listDocuments(services, 'paymentTransfers');
    if (transfers.every(({ state, nextAttemptAt }) => state !== 'pending' && !nextAttemptAt)) return;
  }
  throw new Error(`A transfer is still open after ${MAX_ROUND_COUNT} runs of processDeadlines.`);
}
