import type { OutboxEntry } from '../../lib/outbox/outboxEntries';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function useFailedMessageActions(entry: OutboxEntry) {
  const { outbox, attachmentFiles } = useSession();
  return {
    retry: useAsyncAction(() => outbox.retryEntry(entry)),
    deletion: useAsyncAction(async () => {
      await outbox.entries.deleteEntry(entry.id);
      if (entry.filePath) await attachmentFiles.deleteFile(entry.filePath);
    }),
  };
}
