import { LiveList } from './liveList';

const createItems = (ids) => [...ids].map((id) => ({ id }));

/** Subscribes to a list with a page size of 2. Items are written as strings of one-letter ids. */
async function openList(storedIds) {
  const listeners = [];
  const storage = { loadItems: async () => storedIds && createItems(storedIds), saveItems: jest.fn() };
  const source = {
    key: 'letters',
    pageSize: 2,
    listenToPage(bounds, observer) {
      const listener = { bounds, ...observer };
      listeners.push(listener);
      return () => listeners.splice(listeners.indexOf(listener), 1);
    },
  };
  const list = new LiveList(source, storage);
  const unsubscribe = list.subscribe(() => {});
  await Promise.resolve();

  return {
    list,
    listeners,
    storage,
    unsubscribe,
    getIds: () =>
      list
        .getState()
        .items?.map(({ id }) => id)
        .join(''),
    emitPage: (pageIndex, ids) => listeners[pageIndex].onItems(createItems(ids)),
  };
}

afterEach(() => jest.useRealTimers());

describe('LiveList', () => {
  it('shows the first stored page before the server answers', async () => {
    expect((await openList('abc')).getIds()).toBe('ab');
  });

  it('pages through the stored copy without the server', async () => {
    const { list, getIds } = await openList('abc');

    list.loadMore();

    expect(getIds()).toBe('abc');
  });

  it('keeps the stored copy while the server is unreachable', async () => {
    const { listeners, getIds } = await openList('ab');

    listeners[0].onUnreachable();

    expect(getIds()).toBe('ab');
  });

  it('does not report an unreachable list as empty', async () => {
    const { list, listeners } = await openList(null);

    listeners[0].onUnreachable();

    expect(list.getState()).toMatchObject({ items: null, errorCode: 'unreachable' });
  });

  it('stores a new first page with the older items that continue it', async () => {
    const { emitPage, storage } = await openList('bcd');

    emitPage(0, 'ab');

    expect(storage.saveItems).toHaveBeenLastCalledWith(createItems('abcd'));
  });

  it('drops stored items that may be separated from the first page by a gap', async () => {
    const { emitPage, storage } = await openList('xyz');

    emitPage(0, 'ab');

    expect(storage.saveItems).toHaveBeenLastCalledWith(createItems('ab'));
  });

  it('stores a prepended item before the stored copy', async () => {
    const { list, storage } = await openList('bc');

    await list.prependItems(createItems('a'));

    expect(storage.saveItems).toHaveBeenLastCalledWith(createItems('abc'));
  });

  it('drops stored items that may be separated from a prepended page by a gap', async () => {
    const { list, storage } = await openList('xyz');

    await list.prependItems(createItems('ab'));

    expect(storage.saveItems).toHaveBeenLastCalledWith(createItems('ab'));
  });

  it('keeps the order of a listener that answered before a prepend', async () => {
    const { list, getIds, emitPage } = await openList(null);

    const prepending = list.prependItems(createItems('b'));
    emitPage(0, 'ab');
    await prepending;

    expect(getIds()).toBe('ab');
  });

  it('ends a page at the item after which the next page starts', async () => {
    const { list, listeners, emitPage } = await openList(null);
    emitPage(0, 'ab');

    list.loadMore();

    expect(listeners.map(({ bounds }) => bounds)).toEqual([
      { after: null, through: { id: 'b' } },
      { after: { id: 'b' }, through: null },
    ]);
  });

  it('shows an item once while it moves between pages', async () => {
    const { list, emitPage, getIds } = await openList(null);
    emitPage(0, 'ab');
    list.loadMore();
    emitPage(1, 'c');

    emitPage(0, 'cab');

    expect(getIds()).toBe('cab');
  });

  it('reattaches a failed listener after a backoff', async () => {
    const { listeners } = await openList(null);
    const [failedListener] = listeners;
    jest.useFakeTimers();

    failedListener.onError({ errorCode: 'internal' });
    jest.advanceTimersByTime(1_000);

    expect(listeners.map((listener) => listener === failedListener)).toEqual([false]);
  });

  it('detaches after the last subscriber', async () => {
    const { listeners, unsubscribe } = await openList(null);

    unsubscribe();

    expect(listeners).toEqual([]);
  });
});
