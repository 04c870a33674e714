import type { ErrorCode } from '@gwiji/domain';
import { shallow } from 'zustand/vanilla/shallow';
import type { Identified, ListSource } from './listSource';
import { LivePage } from './livePage';

const MAX_STORED_ITEM_COUNT = 200;

export interface ListState<T> {
  /** Null while neither the device nor the server has supplied the list. */
  items: T[] | null;
  errorCode: ErrorCode | null;
  /** False while `items` is only the stored copy. */
  isLive: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
}

export interface ListStorage<T> {
  /** Resolves to null when nothing is stored. It never rejects. */
  loadItems(): Promise<T[] | null>;
  saveItems(items: T[]): void;
}

function removeDuplicates<T extends Identified>(items: T[]): T[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Returns the part of `knownItems` after `liveItems`. Without a common item there may be a gap, so it is empty. */
function getContinuation<T extends Identified>(liveItems: T[], knownItems: T[]): T[] {
  const lastLiveIndex = knownItems.findIndex(({ id }) => id === liveItems.at(-1)?.id);
  return lastLiveIndex === -1 ? [] : knownItems.slice(lastLiveIndex + 1);
}

/** A paged, live query. The stored copy stands in for each page that the server has not answered. */
export class LiveList<T extends Identified> {
  private state: ListState<T> = {
    items: null,
    errorCode: null,
    isLive: false,
    hasMore: false,
    isLoadingMore: false,
  };
  private readonly listeners = new Set<() => void>();
  private pages: LivePage<T>[] = [];
  private requestedPageCount = 1;
  /** The live items, followed by the stored items that continue them. */
  private knownItems: T[] | null = null;

  constructor(
    private readonly source: ListSource<T>,
    private readonly storage: ListStorage<T>,
  ) {}

  readonly getState = (): ListState<T> => this.state;

  /** The list listens to the server while it has a subscriber. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    if (this.pages.length === 0) this.startListening();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.stopListening();
    };
  };

  readonly loadMore = (): void => {
    if (!this.state.hasMore) return;
    this.requestedPageCount += 1;
    this.attachRequestedPage();
    this.publishState();
  };

  readonly retryNow = (): void => {
    for (const page of this.pages) page.retryNow();
  };

  /** Returns what the device holds of the list, without attaching a listener. */
  async getKnownItems(): Promise<T[] | null> {
    if (!this.knownItems) await this.loadStoredItems();
    return this.knownItems;
  }

  /** Stores `items`, which are on the server but came from no listener, at the start of the list. */
  async prependItems(items: T[]): Promise<void> {
    await this.getKnownItems();
    // A listener that has one of the items also supplies the rest, in the server's order.
    if (this.getLiveItems().some((liveItem) => items.some(({ id }) => id === liveItem.id))) return;
    // A full page may be separated from the known items by a gap.
    const continuation = items.length < this.source.pageSize ? (this.knownItems ?? []) : [];
    this.setKnownItems(removeDuplicates([...items, ...continuation]));
    this.publishState();
  }

  private startListening(): void {
    if (!this.knownItems) void this.loadStoredItems();
    this.appendPage(null);
  }

  private stopListening(): void {
    for (const page of this.pages) page.detachListener();
    this.pages = [];
    this.requestedPageCount = 1;
    this.publishState();
  }

  private async loadStoredItems(): Promise<void> {
    const storedItems = await this.storage.loadItems();
    this.knownItems ??= storedItems;
    this.publishState();
  }

  private appendPage(after: T | null): void {
    const page = new LivePage(this.source, { after, through: null }, () => {
      this.mergeLiveItems();
      this.attachRequestedPage();
      this.publishState();
    });
    this.pages.push(page);
    page.attachListener();
  }

  private getLiveItems(): T[] {
    return this.pages.flatMap((page) => page.items ?? []);
  }

  /** Returns the last item of the last page if that page is full, which means that more may follow. */
  private getNextPageCursor(): T | undefined {
    return this.pages.at(-1)?.items?.[this.source.pageSize - 1];
  }

  private isAwaitingPage(): boolean {
    return this.pages.at(-1)?.items === null;
  }

  private attachRequestedPage(): void {
    const cursor = this.getNextPageCursor();
    if (!cursor || this.pages.length >= this.requestedPageCount) return;
    this.pages.at(-1)?.setLastItem(cursor);
    this.appendPage(cursor);
  }

  private mergeLiveItems(): void {
    if (!this.pages[0]?.items) return;
    const liveItems = this.getLiveItems();
    const mayContinue = this.isAwaitingPage() || this.getNextPageCursor() !== undefined;
    const continuation = mayContinue ? getContinuation(liveItems, this.knownItems ?? []) : [];
    this.setKnownItems(removeDuplicates([...liveItems, ...continuation]));
  }

  private setKnownItems(items: T[]): void {
    if (shallow(items, this.knownItems)) return;
    this.knownItems = items;
    this.storage.saveItems(items.slice(0, MAX_STORED_ITEM_COUNT));
  }

  private publishState(): void {
    const visibleCount = Math.max(this.getLiveItems().length, this.requestedPageCount * this.source.pageSize);
    const items = this.knownItems?.slice(0, visibleCount) ?? null;
    const knownCount = this.knownItems?.length ?? 0;
    const nextState: ListState<T> = {
      items: shallow(items, this.state.items) ? this.state.items : items,
      errorCode: this.pages.find((page) => page.errorCode)?.errorCode ?? null,
      isLive: Boolean(this.pages[0]?.items),
      hasMore: knownCount > visibleCount || this.getNextPageCursor() !== undefined,
      isLoadingMore: this.pages.length > 1 && this.isAwaitingPage() && knownCount < visibleCount,
    };
    if (shallow(nextState, this.state)) return;

    this.state = nextState;
    for (const listener of this.listeners) listener();
  }
}
