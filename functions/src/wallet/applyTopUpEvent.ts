import * as logger from 'firebase-functions/logger';
import type { PaymentEventResult, TopUpEvent } from '../payments/paymentEvents';
import { findExpert } from '../profiles/experts';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getWalletTxnCollection, recordTopUp } from './ledger';

/** Credits the wallet in full, once per `topUpId`. A top-up is not part of the earnings. */
export function applyTopUpEvent(
  services: ServerServices,
  { topUpId, expertId, amountTzs }: TopUpEvent,
): Promise<PaymentEventResult> {
  const rowId = `top_${topUpId}`;

  return runTransaction(services, async (context) => {
    const { firestore, transaction } = context;
    const existingRow = (await transaction.get(getWalletTxnCollection(firestore).doc(rowId))).data();
    if (existingRow) {
      if (existingRow.expertId === expertId && existingRow.amountTzs === amountTzs) return 'accepted';
      logger.error(`Top-up ${topUpId} was recorded with a different expertId or amountTzs.`);
      return 'topUpIdReused';
    }

    const expert = await findExpert(context, expertId);
    if (!expert) return 'unknownExpert';
    // An expert who was never verified cannot add a payout method, so the money could never leave the wallet.
    if (!expert.verifiedAt) return 'expertNeverVerified';

    recordTopUp(context, { id: rowId, expertId, amountTzs, refId: topUpId });
    return 'accepted';
  });
}
