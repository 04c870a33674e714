import { calculateBackoffMs, MINUTE_MS, SECOND_MS, type ErrorCode } from '@gwiji/domain';
import type { Identified, ListSource, PageBounds } from './listSource';

const RETRY_POLICY = { initialDelayMs: SECOND_MS, maxDelayMs: MINUTE_MS };

/** Keeps one listener attached to one range of a list and reattaches it with backoff after an error. */
export class LivePage<T extends Identified> {
  /** Null until the server has answered. */
  items: T[] | null = null;
  errorCode: ErrorCode | null = null;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly source: ListSource<T>,
    private bounds: PageBounds<T>,
    private readonly onChange: () => void,
  ) {}

  attachListener(): void {
    this.detachListener();
    this.unsubscribe = this.source.listenToPage(this.bounds, {
      onItems: (items) => {
        this.items = items;
        this.retryCount = 0;
        this.setErrorCode(null);
      },
      onUnreachable: () => this.setErrorCode('unreachable'),
      onError: ({ errorCode }) => {
        this.retryTimer = setTimeout(
          () => this.attachListener(),
          calculateBackoffMs(this.retryCount++, RETRY_POLICY),
        );
        this.setErrorCode(errorCode);
      },
    });
  }

  detachListener(): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe?.();
  }

  /** Replaces the size limit with a fixed end, so no item can fall between this page and the next. */
  setLastItem(through: T): void {
    this.bounds = { ...this.bounds, through };
    this.attachListener();
  }

  retryNow(): void {
    this.setErrorCode(null);
    this.attachListener();
  }

  private setErrorCode(errorCode: ErrorCode | null): void {
    this.errorCode = errorCode;
    this.onChange();
  }
}
