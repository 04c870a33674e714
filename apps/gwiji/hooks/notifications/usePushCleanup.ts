import { useEffect } from 'react';
import { getExpertSource } from '../../lib/api/experts';
import { logFailure } from '../../lib/errors';
import { useRuntime } from '../app/useRuntime';
import { useSession } from '../app/useSession';

/** Unregisters the device when the caller unmounts because the sign-in has ended or the account is deleted. */
export function usePushCleanup(): void {
  const { services, preferences } = useRuntime();
  const { queryCache, expertId } = useSession();

  useEffect(() => {
    const expertList = queryCache.getList(getExpertSource(services.firebase, expertId));
    return () => {
      const isSignedOut = preferences.getState().lastUserId !== expertId;
      const isDeleted = expertList.getState().items?.length === 0;
      if (isSignedOut || isDeleted)
        services.pushService.unregister().catch(logFailure('Unregistering the device'));
    };
  }, [services, preferences, queryCache, expertId]);
}
