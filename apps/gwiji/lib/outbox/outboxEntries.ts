import type { ChatPath, ErrorCode, MessageContent } from '@gwiji/domain';
import { createStore } from 'zustand/vanilla';
import type { StoragePath } from '../../services/fileTransfer';
import type { JsonTable } from '../cache/jsonTable';
import { logFailure } from '../errors';

export interface OutboxEntry {
  /** Also the id of the message document, which makes a retry idempotent. */
  id: string;
  chatPath: ChatPath;
  /** Gains its `mediaUrl` when the upload completes. */
  content: MessageContent;
  /** The local media; null for a text. */
  filePath: StoragePath | null;
  queuedAt: Date;
  /** Set after a refusal or a failed upload; the entry then waits for the user. */
  errorCode: ErrorCode | null;
}

/** The unsent messages, oldest first, in memory and in SQLite. */
export class OutboxEntries {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

  constructor(private readonly table: JsonTable) {}

  async loadEntries(): Promise<void> {
    this.store.setState({ entries: await this.table.listValues<OutboxEntry>() });
  }

  async addEntry(entry: OutboxEntry): Promise<void> {
    await this.table.setValue(entry.id, entry);
    this.store.setState(({ entries }) => ({ entries: [...entries, entry] }));
  }

  /** A full disk does not stop sending: after a restart, the older row only repeats a step. */
  async replaceEntry(nextEntry: OutboxEntry): Promise<void> {
    await this.table
      .setValue(nextEntry.id, nextEntry)
      .catch(logFailure(`Saving outbox entry ${nextEntry.id}`));
    this.store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === nextEntry.id ? nextEntry : entry)),
    }));
  }

  async deleteEntry(entryId: string): Promise<void> {
    await this.table.deleteValue(entryId);
    this.store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
  }
}
