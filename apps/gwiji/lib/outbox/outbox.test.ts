import { DomainError } from '@gwiji/domain';
import { waitFor } from '@testing-library/react-native';
import { createMemoryDatabase } from '../../../../test/fakes/localDatabase';
import { JsonTable } from '../cache/jsonTable';
import { migrateDatabase } from '../cache/migrations';
import { Outbox } from './outbox';

let table;
let sendEntry;

beforeEach(async () => {
  const database = await createMemoryDatabase();
  await migrateDatabase(database);
  table = new JsonTable(database, 'outbox', 'expert');
  sendEntry = jest.fn(async () => {});
});

async function startOutbox({ isOnline }) {
  const outbox = new Outbox({ table, sendEntry, isOnline: () => isOnline });
  await outbox.startSending();
  return outbox;
}

const getAttemptedBodies = () => sendEntry.mock.calls.map(([{ body }]) => body);

describe('Outbox', () => {
  it('sends the texts of a previous run in order', async () => {
    const previousOutbox = await startOutbox({ isOnline: false });
    await previousOutbox.addText('threads/a', 'first');
    await previousOutbox.addText('threads/a', 'second');

    await startOutbox({ isOnline: true });

    await waitFor(() => expect(getAttemptedBodies()).toEqual(['first', 'second']));
  });

  it('retries a text before it sends the next one', async () => {
    sendEntry.mockRejectedValueOnce(new Error('Connection reset'));
    const outbox = await startOutbox({ isOnline: true });

    await outbox.addText('threads/a', 'first');
    await outbox.addText('threads/a', 'second');

    await waitFor(() => expect(getAttemptedBodies()).toEqual(['first', 'first', 'second']));
  });

  it('stores a refused text with its error code', async () => {
    sendEntry.mockRejectedValueOnce(new DomainError('messageRefused', 'Denied.'));
    const outbox = await startOutbox({ isOnline: true });

    await outbox.addText('threads/a', 'late');

    await waitFor(async () =>
      expect(await table.listValues()).toMatchObject([{ body: 'late', errorCode: 'messageRefused' }]),
    );
  });

  it('rejects a text over the length limit', async () => {
    const outbox = await startOutbox({ isOnline: true });

    await expect(outbox.addText('threads/a', 'a'.repeat(4_001))).rejects.toMatchObject({
      errorCode: 'messageTooLong',
    });
  });
});
