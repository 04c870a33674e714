import { SECOND_MS } from '@gwiji/domain';
import pTimeout from 'p-timeout';
import { clearPushToken } from '../api/notifications';
import { logFailure } from '../errors';
import type { Runtime } from '../runtime';

const CLEAR_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Removes this device's token from the profile if the server can be reached. A failure does not block
 * sign-out, because `PushService.unregister` also revokes the token itself.
 */
export async function clearDeviceToken({ services, connectivity }: Runtime, expertId: string): Promise<void> {
  const pushToken = await services.pushService.getToken();
  if (!pushToken || !connectivity.getState().isOnline) return;
  await pTimeout(clearPushToken(services.firebase, expertId, pushToken), {
    milliseconds: CLEAR_TIMEOUT_MS,
  }).catch(logFailure('Clearing pushToken'));
}
