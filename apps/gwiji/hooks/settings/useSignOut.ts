import { clearDeviceToken } from '../../lib/notifications/pushToken';
import { useRuntime } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useOutboxEntries } from '../chat/useOutboxEntries';
import { useAsyncAction } from '../common/useAsyncAction';

export function useSignOut() {
  const runtime = useRuntime();
  const session = useSession();
  const signOut = useAsyncAction(async () => {
    await clearDeviceToken(runtime, session.expertId);
    await session.signOut();
  });
  return { unsentCount: useOutboxEntries().length, signOut };
}
