import type { OutboxEntry } from '../../lib/outbox/outbox';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function useFailedMessageActions(entry: OutboxEntry) {
  const { outbox } = useSession();
  return {
    retry: useAsyncAction(() => outbox.retryEntry(entry)),
    deletion: useAsyncAction(() => outbox.deleteEntry(entry.id)),
  };
}
