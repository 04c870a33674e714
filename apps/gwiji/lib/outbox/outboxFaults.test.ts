import { DomainError } from '@gwiji/domain';
import fc from 'fast-check';
import { createMemoryDatabase } from '../../../../test/fakes/localDatabase';
import { storeMessage } from '../api/messages';
import { JsonTable } from '../cache/jsonTable';
import { migrateDatabase } from '../cache/migrations';
import { Outbox } from './outbox';

const CHAT_PATHS = ['threads/a', 'groups/b'];
const NEVER_SETTLED = new Promise(() => {});
let interruptionCount = 0;

// The real `storeMessage` runs against the `firestore` object of `createPhone`.
jest.mock('firebase/firestore', () => ({
  doc: (firestore, chatPath, _collectionName, id) => ({ parent: firestore, chatPath, id }),
  setDoc: ({ parent, ...reference }, fields) => parent.createMessage({ ...reference, ...fields }),
  query: (firestore, id) => ({ firestore, id }),
  where: (_field, _operator, id) => id,
  getCountFromServer: async ({ firestore, id }) => {
    const count = await firestore.countMessages(id);
    return { data: () => ({ count }) };
  },
  documentId() {},
  serverTimestamp() {},
}));

/** Returns a phone at which each disk write and each request consumes one of `faults`. */
function createPhone(table, faults) {
  const serverMessages = [];
  const uploadedBodiesByPath = new Map();
  let isOnline = true;
  let app;

  function launchApp() {
    app?.outbox.stopSending();
    const instance = {};
    instance.crash = new Promise((resolve) => (instance.reportCrash = resolve));

    /** An instance that has crashed has no further effect and gets no further result. */
    async function runStep(fault, applyEffect) {
      const result = app === instance && fault !== 'crashBefore' ? await applyEffect() : undefined;
      if (app === instance && fault?.startsWith('crash')) {
        interruptionCount++;
        launchApp();
        instance.reportCrash();
      }
      return app === instance ? result : NEVER_SETTLED;
    }

    function sendRequest(failure, applyEffect) {
      const fault = faults.shift();
      return runStep(fault, async () => {
        if (fault && !fault.startsWith('crash')) interruptionCount++;
        if (fault === 'disconnect') isOnline = false;
        if (!isOnline || fault === 'requestFailure') throw failure;
        const result = applyEffect();
        if (fault === 'lostAcknowledgement') throw failure;
        if (fault === 'lateAcknowledgement') await new Promise((resolve) => setTimeout(resolve, 90_000));
        return result;
      });
    }

    const firestore = {
      createMessage: (message) =>
        sendRequest({ code: 'unavailable' }, () => {
          // The rules deny every update.
          if (serverMessages.some(({ id }) => id === message.id)) throw { code: 'permission-denied' };
          serverMessages.push(message);
        }),
      countMessages: (messageId) =>
        sendRequest(
          { code: 'unavailable' },
          () => serverMessages.filter(({ id }) => id === messageId).length,
        ),
    };

    instance.outbox = new Outbox({
      table: {
        listValues: () => table.listValues(),
        setValue: (key, value) => runStep(faults.shift(), () => table.setValue(key, value)),
        deleteValue: (key) => runStep(faults.shift(), () => table.deleteValue(key)),
      },
      isOnline: () => isOnline,
      uploadMedia: ({ chatPath, content }) =>
        sendRequest(new DomainError('uploadFailed', 'Connection reset.'), () => {
          const objectPath = `${chatPath}/${uploadedBodiesByPath.size}`;
          uploadedBodiesByPath.set(objectPath, content.body);
          return objectPath;
        }),
      storeMessage: (entry) => storeMessage({ firestore }, 'expert', entry),
      onSent: () => runStep(faults.shift(), async () => {}),
      restartConnection() {},
    });
    app = instance;
    void instance.outbox.startSending();
  }

  launchApp();
  return {
    serverMessages,
    uploadedBodiesByPath,
    restart: launchApp,
    disconnect: () => void (isOnline = false),
    reconnect() {
      isOnline = true;
      app.outbox.resumeSending();
    },
    retryFailedEntries() {
      for (const entry of app.outbox.entries.store.getState().entries) {
        if (entry.errorCode) void app.outbox.retryEntry(entry);
      }
    },
    /** Resolves to whether the outbox took the message, after which the composer no longer has it. */
    addMessage({ chatPath, ...content }) {
      const { outbox, crash } = app;
      const addition = outbox.addMessage(
        chatPath,
        content,
        content.type === 'text' ? null : 'document/media',
      );
      return Promise.race([addition.then(() => true), crash.then(() => false)]);
    },
  };
}

const faultArbitrary = fc.oneof(
  fc.constant(undefined),
  fc.constantFrom(
    'crashBefore',
    'crashAfter',
    'disconnect',
    'requestFailure',
    'lostAcknowledgement',
    'lateAcknowledgement',
  ),
);

const stepArbitrary = fc.record({
  chatPath: fc.constantFrom(...CHAT_PATHS),
  type: fc.oneof(fc.constant('text'), fc.constantFrom('voice', 'photo', 'clip', 'file')),
  delayMs: fc.constantFrom(0, 500, 10_000),
  event: fc.constantFrom(null, 'restart', 'disconnect', 'reconnect', 'retryFailedEntries'),
});

afterEach(() => jest.useRealTimers());

it('loses no message, duplicates none and reorders no text, through 1,000 interruptions', async () => {
  const database = await createMemoryDatabase();
  await migrateDatabase(database);
  const table = new JsonTable(database, 'outbox', 'expert');
  jest.useFakeTimers();

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 3, maxLength: 12 });
  const faultsArbitrary = fc.array(faultArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, [...faults]) => {
    jest.clearAllTimers();
    await table.clearValues();
    const phone = createPhone(table, faults);
    const acceptedBodies = [];

    for (const [index, { chatPath, type, delayMs, event }] of steps.entries()) {
      await jest.advanceTimersByTimeAsync(delayMs);
      const body = String(index).padStart(2, '0');
      if (await phone.addMessage({ chatPath, type, body })) acceptedBodies.push(body);
      if (event) phone[event]();
    }
    await jest.advanceTimersByTimeAsync(120_000);
    faults.length = 0;
    phone.reconnect();
    await jest.advanceTimersByTimeAsync(120_000);
    phone.retryFailedEntries();
    await jest.advanceTimersByTimeAsync(120_000);

    const bodies = phone.serverMessages.map(({ body }) => body);
    expect(bodies).toEqual(expect.arrayContaining(acceptedBodies));
    expect(bodies).toEqual([...new Set(bodies)]);
    expect(await table.listValues()).toEqual([]);
    for (const chatPath of CHAT_PATHS) {
      const texts = phone.serverMessages.filter(
        (message) => message.chatPath === chatPath && message.type === 'text',
      );
      expect(texts.map(({ body }) => body)).toEqual(texts.map(({ body }) => body).sort());
    }
    for (const { mediaUrl, body } of phone.serverMessages.filter(({ type }) => type !== 'text')) {
      expect(phone.uploadedBodiesByPath.get(mediaUrl)).toBe(body);
    }
  });

  await fc.assert(property, { seed: 20_270_109, numRuns: 300 });

  expect(interruptionCount).toBeGreaterThanOrEqual(1_000);
});
