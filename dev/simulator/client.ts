import { getSimulatorUrl } from '../stackAddresses';
import type { ACTIONS } from './actions';

type ActionRunner<Name extends keyof typeof ACTIONS> = (typeof ACTIONS)[Name]['run'];

/** Runs an action in the simulator of the running stack. A refusal rejects with its `errorCode`. */
export async function runAction<Name extends keyof typeof ACTIONS>(
  name: Name,
  input: Parameters<ActionRunner<Name>>[1],
): Promise<Awaited<ReturnType<ActionRunner<Name>>>> {
  const response = await fetch(`${getSimulatorUrl()}/control/actions/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  const body = await response.json();
  if (!response.ok)
    throw Object.assign(new Error(`Action ${name} failed: ${body.message}`), { errorCode: body.errorCode });
  return body;
}
