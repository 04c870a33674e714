import { DomainError } from '@gwiji/domain';

/** Resolves to the `state` of `response`, the code of a refusal, or any other error. */
function getOutcome(response) {
  return response.then(
    ({ state }) => state,
    (error) => (error instanceof DomainError ? error.errorCode : error),
  );
}

/**
 * Sends one purchase or withdrawal per contender concurrently and returns the sorted outcomes. On a slow
 * machine a request can exhaust its transaction attempts; it is then repeated after the race, as a client does.
 */
export async function raceRequests(contenders, sendRequest) {
  const outcomes = await Promise.all(contenders.map((contender) => getOutcome(sendRequest(contender))));
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome === 'pending' || outcome instanceof Error)
      outcomes[index] = await getOutcome(sendRequest(contenders[index]));
  }
  return outcomes.sort();
}
