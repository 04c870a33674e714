import { calculateBackoffMs, SECOND_MS } from '@gwiji/domain';

const RETRY_POLICY = { initialDelayMs: SECOND_MS, maxDelayMs: 30 * SECOND_MS };

/** Runs one task at a time per key. After a rejection the key stays unavailable for a backoff. */
export class RetryScheduler {
  private readonly runningKeys = new Set<string>();
  private readonly failureCounts = new Map<string, number>();
  private readonly backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onKeyAvailable: () => void) {}

  /** Does nothing while `key` is unavailable. `runTask` receives the key's count of consecutive failures. */
  async startTask(key: string, runTask: (failureCount: number) => Promise<void>): Promise<void> {
    if (this.runningKeys.has(key) || this.backoffTimers.has(key)) return;
    const failureCount = this.failureCounts.get(key) ?? 0;

    this.runningKeys.add(key);
    const [{ status }] = await Promise.allSettled([runTask(failureCount)]);
    this.runningKeys.delete(key);

    if (status === 'fulfilled') {
      this.failureCounts.delete(key);
      return this.onKeyAvailable();
    }
    this.failureCounts.set(key, failureCount + 1);
    const timer = setTimeout(
      () => {
        this.backoffTimers.delete(key);
        this.onKeyAvailable();
      },
      calculateBackoffMs(failureCount, RETRY_POLICY),
    );
    this.backoffTimers.set(key, timer);
  }

  resetBackoffs(): void {
    for (const timer of this.backoffTimers.values()) clearTimeout(timer);
    this.backoffTimers.clear();
    this.failureCounts.clear();
  }
}
