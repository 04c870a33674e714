import type { ChatPath } from '@gwiji/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxEntry } from '../../lib/outbox/outboxEntries';
import { useSession } from '../app/useSession';

/** Returns the unsent messages of `chatPath`, or of every chat when it is omitted. */
export function useOutboxEntries(chatPath?: ChatPath): OutboxEntry[] {
  const { outbox } = useSession();
  return useStore(
    outbox.entries.store,
    useShallow(({ entries }) => entries.filter((entry) => !chatPath || entry.chatPath === chatPath)),
  );
}
