import {
  calculateBackoffMs,
  DomainError,
  messageBodySchema,
  parseOrThrow,
  SECOND_MS,
  type ChatPath,
  type ErrorCode,
} from '@gwiji/domain';
import { randomUUID } from 'expo-crypto';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import type { JsonTable } from '../cache/jsonTable';

const ATTEMPT_TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_POLICY = { initialDelayMs: SECOND_MS, maxDelayMs: 30 * SECOND_MS };

export interface OutboxEntry {
  /** Also the id of the message document, which makes a retry idempotent. */
  id: string;
  chatPath: ChatPath;
  body: string;
  queuedAt: Date;
  /** Set after a permanent refusal; the entry then waits for the user. */
  errorCode: ErrorCode | null;
}

interface OutboxDependencies {
  table: JsonTable;
  isOnline(): boolean;
  /** Rejects with a DomainError for a permanent refusal. Any other rejection is retried. */
  sendEntry(entry: OutboxEntry): Promise<void>;
}

/** Stores each outgoing message in SQLite until the server has it. A chat sends one message at a time. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private readonly sendingChatPaths = new Set<ChatPath>();
  private isRunning = false;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {}

  async startSending(): Promise<void> {
    this.isRunning = true;
    this.store.setState({ entries: await this.dependencies.table.listValues<OutboxEntry>() });
    this.resumeSending();
  }

  stopSending(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  resumeSending(): void {
    if (!this.isRunning || !this.dependencies.isOnline()) return;
    for (const entry of this.store.getState().entries) {
      if (!entry.errorCode && !this.sendingChatPaths.has(entry.chatPath)) void this.processEntry(entry);
    }
  }

  /** Resolves once the text is on disk; only then may the composer clear it. */
  async addText(chatPath: ChatPath, text: string): Promise<void> {
    const body = parseOrThrow(messageBodySchema, text);
    const entry: OutboxEntry = { id: randomUUID(), chatPath, body, queuedAt: new Date(), errorCode: null };
    await this.dependencies.table.setValue(entry.id, entry);
    this.store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    this.resumeSending();
  }

  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.replaceEntry({ ...entry, errorCode: null });
    this.resumeSending();
  }

  async deleteEntry(entryId: string): Promise<void> {
    await this.dependencies.table.deleteValue(entryId);
    this.store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
  }

  private async replaceEntry(nextEntry: OutboxEntry): Promise<void> {
    await this.dependencies.table.setValue(nextEntry.id, nextEntry);
    this.store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === nextEntry.id ? nextEntry : entry)),
    }));
  }

  private async deliverEntry(entry: OutboxEntry): Promise<void> {
    try {
      await pTimeout(this.dependencies.sendEntry(entry), { milliseconds: ATTEMPT_TIMEOUT_MS });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return this.replaceEntry({ ...entry, errorCode: error.errorCode });
    }
    await this.deleteEntry(entry.id);
  }

  private async processEntry(entry: OutboxEntry): Promise<void> {
    this.sendingChatPaths.add(entry.chatPath);
    const [{ status }] = await Promise.allSettled([this.deliverEntry(entry)]);
    this.sendingChatPaths.delete(entry.chatPath);

    if (status === 'fulfilled') {
      this.retryCount = 0;
      this.resumeSending();
    } else if (this.isRunning) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(
        () => this.resumeSending(),
        calculateBackoffMs(this.retryCount++, RETRY_POLICY),
      );
    }
  }
}
