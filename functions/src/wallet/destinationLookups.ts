import { DomainError, getDayKey, MAX_DESTINATION_LOOKUPS_PER_DAY } from '@gwiji/domain';
import { getExpert } from '../profiles/experts';
import { defineCollection } from '../runtime/collections';
import { runTransaction } from '../runtime/transaction';
import type { DestinationRequest } from '../services/paymentsGateway';
import type { ServerServices } from '../services/serverServices';

/** The number of lookups by the expert `id` on the East Africa day `dayKey`. */
interface LookupCount {
  id: string;
  dayKey: string;
  count: number;
}

const getLookupCountCollection = defineCollection<LookupCount>('destinationLookups');

function reserveLookup(services: ServerServices, expertId: string): Promise<void> {
  return runTransaction(services, async (context) => {
    if (!(await getExpert(context, expertId)).verifiedAt) {
      throw new DomainError('payoutNeedsVerification', `Expert ${expertId} has never been verified.`);
    }

    const reference = getLookupCountCollection(context.firestore).doc(expertId);
    const storedCount = (await context.transaction.get(reference)).data();
    const dayKey = getDayKey(context.now);
    const count = storedCount?.dayKey === dayKey ? storedCount.count : 0;
    if (count >= MAX_DESTINATION_LOOKUPS_PER_DAY) {
      throw new DomainError(
        'tooManyDestinationLookups',
        `Expert ${expertId} made ${count} lookups on ${dayKey}.`,
      );
    }
    context.transaction.set(reference, { id: expertId, dayKey, count: count + 1 });
  });
}

/** Registers an account at the gateway. This reveals a person's name, so it is restricted and rate-limited. */
export async function lookUpDestination(
  services: ServerServices,
  request: DestinationRequest,
): Promise<{ token: string; holderName: string }> {
  await reserveLookup(services, request.expertId);

  const result = await services.paymentsGateway.registerDestination(request);
  if (result.state === 'notFound') {
    throw new DomainError(
      'destinationNotFound',
      `The gateway found no ${request.kind} account with this number.`,
    );
  }
  if (result.state === 'unavailable') {
    throw new DomainError(
      'destinationLookupFailed',
      'The gateway returned no result for registerDestination.',
    );
  }
  return result;
}
