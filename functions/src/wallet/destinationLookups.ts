import { DomainError, MAX_DESTINATION_LOOKUPS_PER_DAY } from '@gwiji/domain';
import { getExpert } from '../profiles/experts';
import { reserveDailyUse, type DailyLimit } from '../runtime/dailyLimits';
import { runTransaction } from '../runtime/transaction';
import type { DestinationRequest } from '../services/paymentsGateway';
import type { ServerServices } from '../services/serverServices';

const LOOKUP_LIMIT: DailyLimit = {
  collectionPath: 'destinationLookups',
  maxCount: MAX_DESTINATION_LOOKUPS_PER_DAY,
};

function reserveLookup(services: ServerServices, expertId: string): Promise<void> {
  return runTransaction(services, async (context) => {
    if (!(await getExpert(context, expertId)).verifiedAt) {
      throw new DomainError('payoutNeedsVerification', `Expert ${expertId} has never been verified.`);
    }

    if (!(await reserveDailyUse(context, LOOKUP_LIMIT, expertId))) {
      throw new DomainError(
        'tooManyDestinationLookups',
        `Expert ${expertId} made ${LOOKUP_LIMIT.maxCount} lookups today.`,
      );
    }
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
