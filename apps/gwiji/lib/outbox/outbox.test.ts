import { DomainError } from '@gwiji/domain';
import { stallTransfer } from '../../../../test/fakes/fileTransfer';
import { createMemoryDatabase } from '../../../../test/fakes/localDatabase';
import { JsonTable } from '../cache/jsonTable';
import { migrateDatabase } from '../cache/migrations';
import { Outbox } from './outbox';

const UPLOAD_FAILURE = new DomainError('uploadFailed', 'Connection reset.');
const UPLOAD_LIMIT_REFUSAL = new DomainError('uploadLimitReached', 'The daily quota is used.');
let dependencies;

beforeEach(async () => {
  const database = await createMemoryDatabase();
  await migrateDatabase(database);
  dependencies = {
    table: new JsonTable(database, 'outbox', 'expert'),
    isOnline: jest.fn(() => true),
    uploadMedia: jest.fn(async () => 'threads/a/object'),
    storeMessage: jest.fn(async () => {}),
    onSent: async () => {},
    restartConnection: jest.fn(),
  };
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function startOutbox(overrides) {
  const outbox = new Outbox({ ...dependencies, ...overrides });
  await outbox.startSending();
  return outbox;
}

const addText = (outbox, body) => outbox.addMessage('threads/a', { type: 'text', body }, null);
const addPhoto = (outbox) =>
  outbox.addMessage('threads/a', { type: 'photo', body: 'photo' }, 'document/photo.jpg');
const getAttemptedBodies = () => dependencies.storeMessage.mock.calls.map(([{ content }]) => content.body);
const runRetries = () => jest.advanceTimersByTimeAsync(60_000);

describe('Outbox', () => {
  it('sends the texts of a previous run in order', async () => {
    const previousOutbox = await startOutbox({ isOnline: () => false });
    await addText(previousOutbox, 'first');
    await addText(previousOutbox, 'second');

    await startOutbox();
    await runRetries();

    expect(getAttemptedBodies()).toEqual(['first', 'second']);
  });

  it('retries a text before it sends the next one', async () => {
    dependencies.storeMessage.mockRejectedValueOnce(new Error('Connection reset'));
    const outbox = await startOutbox();

    await addText(outbox, 'first');
    await addText(outbox, 'second');
    await runRetries();

    expect(getAttemptedBodies()).toEqual(['first', 'first', 'second']);
  });

  it('restarts the connection when a write gets no answer', async () => {
    dependencies.storeMessage.mockReturnValueOnce(new Promise(() => {}));

    await addText(await startOutbox(), 'first');
    await runRetries();

    expect(dependencies.restartConnection).toHaveBeenCalledTimes(1);
    expect(await dependencies.table.listValues()).toEqual([]);
  });

  it('stores a refused text with its error code', async () => {
    dependencies.storeMessage.mockRejectedValueOnce(new DomainError('messageRefused', 'Denied.'));

    await addText(await startOutbox(), 'late');
    await runRetries();

    expect(await dependencies.table.listValues()).toMatchObject([
      { content: { body: 'late' }, errorCode: 'messageRefused' },
    ]);
  });

  it('sends a text while an earlier upload is running', async () => {
    dependencies.uploadMedia.mockReturnValueOnce(new Promise(() => {}));
    const outbox = await startOutbox();

    await addPhoto(outbox);
    await addText(outbox, 'text');
    await runRetries();

    expect(getAttemptedBodies()).toEqual(['text']);
  });

  it('marks an upload as failed after its second attempt', async () => {
    dependencies.uploadMedia.mockRejectedValue(UPLOAD_FAILURE);

    await addPhoto(await startOutbox());
    await runRetries();

    expect(dependencies.uploadMedia).toHaveBeenCalledTimes(2);
    expect(await dependencies.table.listValues()).toMatchObject([{ errorCode: 'uploadFailed' }]);
  });

  it('marks an upload over the daily limit as failed at its first attempt', async () => {
    dependencies.uploadMedia.mockRejectedValueOnce(UPLOAD_LIMIT_REFUSAL);

    await addPhoto(await startOutbox());
    await runRetries();

    expect(await dependencies.table.listValues()).toMatchObject([
      { filePath: 'document/photo.jpg', errorCode: 'uploadLimitReached' },
    ]);
  });

  it('sends an upload that was over the daily limit when the user retries it', async () => {
    dependencies.uploadMedia.mockRejectedValueOnce(UPLOAD_LIMIT_REFUSAL);
    const outbox = await startOutbox();
    await addPhoto(outbox);
    await runRetries();
    const [failedEntry] = await dependencies.table.listValues();

    await outbox.retryEntry(failedEntry);
    await runRetries();

    expect(getAttemptedBodies()).toEqual(['photo']);
  });

  it('keeps an upload queued when the phone went offline during it', async () => {
    dependencies.uploadMedia.mockRejectedValueOnce(UPLOAD_FAILURE).mockImplementationOnce(async () => {
      dependencies.isOnline.mockReturnValue(false);
      throw UPLOAD_FAILURE;
    });

    await addPhoto(await startOutbox());
    await runRetries();

    expect(await dependencies.table.listValues()).toMatchObject([{ errorCode: null }]);
  });

  it('keeps the entry of a cancelled upload', async () => {
    dependencies.uploadMedia.mockImplementationOnce((entry, options) => stallTransfer(entry, null, options));
    const outbox = await startOutbox();
    await addPhoto(outbox);
    const [{ id }] = await dependencies.table.listValues();

    outbox.cancelUpload(id);
    await runRetries();

    expect(await dependencies.table.listValues()).toMatchObject([{ id, errorCode: 'uploadCancelled' }]);
  });

  it('does not repeat a completed upload after a restart', async () => {
    const previousOutbox = await startOutbox({ storeMessage: () => new Promise(() => {}) });
    await addPhoto(previousOutbox);
    await runRetries();
    previousOutbox.stopSending();

    await startOutbox();
    await runRetries();

    expect(getAttemptedBodies()).toEqual(['photo']);
    expect(dependencies.uploadMedia).toHaveBeenCalledTimes(1);
  });
});
