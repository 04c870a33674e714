import { SECOND_MS, type CallableName, type CallableRequest, type CallableResponse } from '@gwiji/domain';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { throwDomainError } from './firebaseErrors';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

/** Calls a function. Every failure rejects with a DomainError. */
export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseConnection,
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
    timeout: timeoutMs,
  });
  const { data } = await callable(request).catch(throwDomainError);
  return data;
}
