import { useSession } from '../app/useSession';
import { useOutboxEntries } from '../chat/useOutboxEntries';
import { useAsyncAction } from '../common/useAsyncAction';

export function useSignOut() {
  const session = useSession();
  return { unsentCount: useOutboxEntries().length, signOut: useAsyncAction(() => session.signOut()) };
}
