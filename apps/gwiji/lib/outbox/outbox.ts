import {
  calculateBackoffMs,
  DomainError,
  SECOND_MS,
  type ChatPath,
  type ErrorCode,
  type MessageContent,
} from '@gwiji/domain';
import { randomUUID } from 'expo-crypto';
import pTimeout, { TimeoutError } from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import type { StoragePath, TransferOptions } from '../../services/fileTransfer';
import type { JsonTable } from '../cache/jsonTable';
import { toDomainError } from '../errors';
import { OutboxEntries, type OutboxEntry } from './outboxEntries';
import { RetryScheduler } from './retryScheduler';

/** Each attempt gets longer, so a slow connection is not restarted for ever. */
const WRITE_TIMEOUT_POLICY = { initialDelayMs: 8 * SECOND_MS, maxDelayMs: 60 * SECOND_MS };

/** An upload starts again from its first byte, so further attempts are left to the user who pays for them. */
const MAX_UPLOAD_RETRY_COUNT = 1;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['uploadFailed', 'unreachable'];

interface OutboxDependencies {
  table: JsonTable;
  isOnline(): boolean;
  /** Resolves to the object path. */
  uploadMedia(entry: OutboxEntry, options: TransferOptions): Promise<string>;
  /** Rejects with a DomainError for a permanent refusal. Any other rejection is retried. */
  storeMessage(entry: OutboxEntry): Promise<void>;
  /** Runs once the server has the message and before its entry is deleted. */
  onSent(entry: OutboxEntry): Promise<void>;
  restartConnection(): void;
}

/**
 * Stores each outgoing message in SQLite until the server has it. A chat writes one message at a time.
 * Uploads run beside the writes, so a slow or failed one blocks nothing.
 */
export class Outbox {
  readonly entries: OutboxEntries;
  /** The fraction that each running upload has sent, by entry id. */
  readonly uploadProgress = createStore<Partial<Record<string, number>>>(() => ({}));
  private readonly uploadControllers = new Map<string, AbortController>();
  private readonly scheduler = new RetryScheduler(() => this.startPendingTasks());
  private isRunning = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.entries = new OutboxEntries(dependencies.table);
  }

  async startSending(): Promise<void> {
    this.isRunning = true;
    await this.entries.loadEntries();
    this.startPendingTasks();
  }

  stopSending(): void {
    this.isRunning = false;
    this.scheduler.resetBackoffs();
  }

  /** Retries at once, after a reconnect or a return to the foreground. */
  resumeSending(): void {
    this.scheduler.resetBackoffs();
    this.startPendingTasks();
  }

  /** Resolves once the message is on disk; only then may the composer clear it. */
  async addMessage(
    chatPath: ChatPath,
    content: MessageContent,
    filePath: StoragePath | null,
    errorCode: ErrorCode | null = null,
  ): Promise<void> {
    await this.entries.addEntry({
      id: randomUUID(),
      chatPath,
      content,
      filePath,
      queuedAt: new Date(),
      errorCode,
    });
    this.startPendingTasks();
  }

  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.entries.replaceEntry({ ...entry, errorCode: null });
    this.startPendingTasks();
  }

  /** The entry stays, as failed. */
  cancelUpload(entryId: string): void {
    this.uploadControllers.get(entryId)?.abort();
  }

  cancelAllUploads(): void {
    for (const controller of this.uploadControllers.values()) controller.abort();
  }

  private startPendingTasks(): void {
    if (!this.isRunning || !this.dependencies.isOnline()) return;
    for (const entry of this.entries.store.getState().entries) {
      if (entry.errorCode) continue;
      if (entry.filePath && !entry.content.mediaUrl) {
        void this.scheduler.startTask(entry.id, (failureCount) => this.uploadEntry(entry, failureCount));
      } else {
        void this.scheduler.startTask(entry.chatPath, (failureCount) => this.writeEntry(entry, failureCount));
      }
    }
  }

  private async uploadEntry(entry: OutboxEntry, failureCount: number): Promise<void> {
    const controller = new AbortController();
    const onProgress = (fraction?: number) => this.uploadProgress.setState({ [entry.id]: fraction });
    this.uploadControllers.set(entry.id, controller);
    onProgress(0);
    try {
      const mediaUrl = await this.dependencies.uploadMedia(entry, { onProgress, signal: controller.signal });
      await this.entries.replaceEntry({ ...entry, content: { ...entry.content, mediaUrl } });
    } catch (error) {
      const errorCode = controller.signal.aborted ? 'uploadCancelled' : toDomainError(error).errorCode;
      const canRetry = failureCount < MAX_UPLOAD_RETRY_COUNT || !this.dependencies.isOnline();
      if (canRetry && TRANSIENT_ERROR_CODES.includes(errorCode)) throw error;
      await this.entries.replaceEntry({ ...entry, errorCode });
    } finally {
      this.uploadControllers.delete(entry.id);
      onProgress(undefined);
    }
  }

  private async writeEntry(entry: OutboxEntry, failureCount: number): Promise<void> {
    const { storeMessage, onSent, restartConnection } = this.dependencies;
    try {
      await pTimeout(storeMessage(entry), {
        milliseconds: calculateBackoffMs(failureCount, WRITE_TIMEOUT_POLICY),
      });
    } catch (error) {
      if (error instanceof DomainError)
        return this.entries.replaceEntry({ ...entry, errorCode: error.errorCode });
      // A stream can die while the phone reports a connection, and the retry would wait on the same stream.
      if (error instanceof TimeoutError && this.isRunning) restartConnection();
      throw error;
    }
    await onSent(entry);
    await this.entries.deleteEntry(entry.id);
  }
}
