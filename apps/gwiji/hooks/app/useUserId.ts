import { useEffect } from 'react';
import { subscribeToUserId } from '../../lib/api/auth';
import { usePreference, useRuntime } from './useRuntime';

/**
 * Returns the uid of the signed-in user. At start-up the Auth SDK reloads the account over the network
 * before it reports a user, so the remembered uid opens the cached screens until then.
 */
export function useUserId(): string | null {
  const { services, preferences } = useRuntime();
  const [userId] = usePreference('lastUserId');
  useEffect(
    () => subscribeToUserId(services.firebase, (lastUserId) => preferences.setState({ lastUserId })),
    [services, preferences],
  );
  return userId;
}
