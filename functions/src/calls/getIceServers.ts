import { createHmac } from 'node:crypto';
import {
  EXTENSION_MINUTES,
  getPaidEndAt,
  MINUTE_MS,
  SECOND_MS,
  type CallRequest,
  type IceServer,
} from '@gwiji/domain';
import { getDataOrThrow } from '../runtime/collections';
import type { ServerServices } from '../services/serverServices';
import { assertCallLive, assertParticipant, getCallCollection } from './calls';

/**
 * Returns credentials for the operator's relay in the TURN REST format (coturn's `use-auth-secret`). They
 * last for the paid time and one extension.
 */
export async function getIceServers(
  { firestore, clock, getSetting }: ServerServices,
  userId: string,
  { callId }: CallRequest,
): Promise<{ iceServers: IceServer[] }> {
  const call = getDataOrThrow(await getCallCollection(firestore).doc(callId).get());
  assertParticipant(call, userId);
  assertCallLive(call, clock.getNow());

  const urls = getSetting('TURN_URLS').match(/[^\s,]+/g);
  if (!urls) return { iceServers: [] };

  const expiryTimeMs = getPaidEndAt(call).getTime() + EXTENSION_MINUTES.max * MINUTE_MS;
  const username = `${Math.floor(expiryTimeMs / SECOND_MS)}:${userId}`;
  const credential = createHmac('sha1', getSetting('TURN_SECRET')).update(username).digest('base64');
  return { iceServers: [{ urls, username, credential }] };
}
