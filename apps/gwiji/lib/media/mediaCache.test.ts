import { waitFor } from '@testing-library/react-native';
import { createFakeFileTransfer, stallTransfer } from '../../../../test/fakes/fileTransfer';
import { createMemoryDatabase } from '../../../../test/fakes/localDatabase';
import { JsonTable } from '../cache/jsonTable';
import { migrateDatabase } from '../cache/migrations';
import { MediaCache } from './mediaCache';

let options;
let cache;

beforeEach(async () => {
  const database = await createMemoryDatabase();
  await migrateDatabase(database);
  options = {
    fileTransfer: createFakeFileTransfer({ isOnline: true }),
    table: new JsonTable(database, 'cached_media', 'expert'),
    directory: 'cache/media',
    maxBytes: 10,
    getDownloadUrl: jest.fn(async () => 'data:,four'),
  };
  cache = new MediaCache(options);
});

afterEach(() => jest.useRealTimers());

const getStoredPaths = () => [...options.fileTransfer.blobsByPath.keys()];

describe('MediaCache', () => {
  it('downloads an object once for concurrent requests', async () => {
    await Promise.all([cache.fetchFile('a'), cache.fetchFile('a')]);

    expect(options.getDownloadUrl).toHaveBeenCalledTimes(1);
  });

  it('does not download an object again after a restart', async () => {
    await cache.fetchFile('a');

    await new MediaCache(options).fetchFile('a');

    expect(options.getDownloadUrl).toHaveBeenCalledTimes(1);
  });

  it('downloads an object again after the system deleted its file', async () => {
    await cache.fetchFile('a');
    options.fileTransfer.blobsByPath.clear();

    await cache.fetchFile('a');

    expect(getStoredPaths()).toEqual(['cache/media/a/media.jpg']);
  });

  it('deletes the least recently used file past its size limit', async () => {
    jest.useFakeTimers({ advanceTimers: true });

    for (const objectPath of ['a', 'b', 'a', 'c']) {
      jest.advanceTimersByTime(1_000);
      await cache.fetchFile(objectPath);
    }

    expect(getStoredPaths()).toEqual(['cache/media/a/media.jpg', 'cache/media/c/media.jpg']);
    expect(await cache.getUsedBytes()).toBe(8);
  });

  it('holds nothing after it is cleared', async () => {
    await cache.fetchFile('a');

    await cache.clearFiles();

    expect(getStoredPaths()).toEqual([]);
    expect(await cache.getUsedBytes()).toBe(0);
  });

  it("keeps a sender's file name inside the object's directory", async () => {
    await cache.fetchFile('a', { fileName: '../../gwiji notes.db' });

    expect(getStoredPaths()).toEqual(['cache/media/a/_._.._gwiji_notes.db']);
  });

  it('reports a failed download', async () => {
    jest.spyOn(options.fileTransfer, 'downloadFile').mockRejectedValueOnce(new Error('Connection reset'));

    await cache.fetchFile('a');

    expect(cache.store.getState().a).toEqual({ status: 'failed', errorCode: 'downloadFailed' });
  });

  it('reports a full disk before it downloads', async () => {
    jest.spyOn(options.fileTransfer, 'getFreeBytes').mockResolvedValue(0);

    await cache.fetchFile('a');

    expect(cache.store.getState().a).toEqual({ status: 'failed', errorCode: 'localStorageFailed' });
  });

  it('reports a cancelled download as absent', async () => {
    jest.spyOn(options.fileTransfer, 'downloadFile').mockImplementationOnce(stallTransfer);
    const download = cache.fetchFile('a');
    await waitFor(() => expect(cache.store.getState().a).toEqual({ status: 'downloading', progress: 0.4 }));

    cache.cancelDownload('a');
    await download;

    expect(cache.store.getState().a).toEqual({ status: 'absent' });
  });
});
