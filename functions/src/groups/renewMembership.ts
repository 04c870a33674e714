import { DomainError, type AcceptedMembership } from '@gwiji/domain';
import { executePurchase, type Order } from '../payments/executePurchase';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { saveMembership } from './memberships';
import { checkRenewalAllowed, findMembershipInPeriod, type Renewal } from './renewalPurchase';

async function createRenewalOrder(context: TransactionContext, renewal: Renewal): Promise<Order<'renewal'>> {
  const { membership } = await checkRenewalAllowed(context, renewal);
  saveMembership(context, membership, { ...membership, renewalState: 'pending' });
  return {
    expertId: membership.expertId,
    amountTzs: membership.priceTzs,
    refId: membership.groupId,
    source: 'group',
    purchaseKind: 'renewal',
    purchaseDetails: renewal,
  };
}

function stopRenewal(services: ServerServices, renewal: Renewal): Promise<void> {
  return runTransaction(services, async (context) => {
    const membership = await findMembershipInPeriod(context, renewal);
    if (membership?.renewalState === 'scheduled')
      saveMembership(context, membership, { ...membership, renewalState: 'stopped' });
  });
}

/** Charges the month after the period of `membership`, once however often it runs. */
export async function renewMembership(
  services: ServerServices,
  membership: AcceptedMembership,
): Promise<void> {
  const { id: membershipId, paymentId: joinPaymentId, paidMonthCount, studentId } = membership;
  const renewal: Renewal = { membershipId, joinPaymentId, paidMonthCount };
  // A client's `requestId` cannot contain a slash, so no other purchase can take this key.
  const requestId = `renewal/${joinPaymentId}/${paidMonthCount}`;

  try {
    await executePurchase(services, studentId, { requestId }, (context) =>
      createRenewalOrder(context, renewal),
    );
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    await stopRenewal(services, renewal);
  }
}
