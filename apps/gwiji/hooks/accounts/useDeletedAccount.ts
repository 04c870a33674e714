import { useEffect } from 'react';
import { logFailure } from '../../lib/errors';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

/** Clears the device at once, because the user may close the app without signing out. */
export function useDeletedAccount() {
  const session = useSession();
  useEffect(() => {
    session.clearLocalData().catch(logFailure('Clearing the data of a deleted account'));
  }, [session]);
  return { signOut: useAsyncAction(() => session.signOut()) };
}
