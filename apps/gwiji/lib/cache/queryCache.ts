import { logFailure } from '../errors';
import type { JsonTable } from './jsonTable';
import type { Identified, ListSource } from './listSource';
import { LiveList } from './liveList';

const LAST_UPDATE_KEY = 'lastUpdatedAt';

/** Shares one LiveList per query and stores its items in SQLite. */
export class QueryCache {
  private readonly lists = new Map<string, unknown>();

  constructor(private readonly table: JsonTable) {}

  getList<T extends Identified>(source: ListSource<T>): LiveList<T> {
    if (!this.lists.has(source.key)) {
      const list = new LiveList(source, {
        loadItems: () => this.loadValue<T[]>(source.key),
        saveItems: (items) => this.saveItems(source.key, items),
      });
      this.lists.set(source.key, list);
    }
    return this.lists.get(source.key) as LiveList<T>;
  }

  /** Returns the whole stored copy of `source`, which can be longer than the pages on screen. */
  getStoredItems<T extends Identified>(source: ListSource<T>): Promise<T[] | null> {
    return this.loadValue<T[]>(source.key);
  }

  /** Returns when the server last supplied any list. */
  getLastUpdateTime(): Promise<Date | null> {
    return this.loadValue<Date>(LAST_UPDATE_KEY);
  }

  // The server holds the same data, so a storage failure only costs offline access.
  private async loadValue<T>(key: string): Promise<T | null> {
    return (await this.table.getValue<T>(key).catch(logFailure(`Loading cached query ${key}`))) ?? null;
  }

  private saveItems(key: string, items: unknown[]): void {
    Promise.all([this.table.setValue(key, items), this.table.setValue(LAST_UPDATE_KEY, new Date())]).catch(
      logFailure(`Caching query ${key}`),
    );
  }
}
