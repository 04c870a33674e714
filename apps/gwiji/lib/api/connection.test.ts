import { enableNetwork, onSnapshot } from 'firebase/firestore';
import { fetchServerSnapshot, startStallTimer } from './connection';

jest.mock('firebase/firestore', () => ({
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
  onSnapshot: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  enableNetwork.mockClear();
});

afterEach(() => jest.useRealTimers());

describe('startStallTimer', () => {
  it('restarts the streams once for listeners that stall together', () => {
    const firestore = {};
    startStallTimer(firestore);
    startStallTimer(firestore);

    jest.advanceTimersByTime(12_000);

    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });

  it('restarts nothing after the server has answered', () => {
    const stopTimer = startStallTimer({});

    stopTimer();
    jest.advanceTimersByTime(600_000);

    expect(enableNetwork).not.toHaveBeenCalled();
  });
});

describe('fetchServerSnapshot', () => {
  function startRead() {
    const unsubscribe = jest.fn();
    onSnapshot.mockReturnValue(unsubscribe);
    const result = fetchServerSnapshot({ firestore: {} });
    const [, , emitSnapshot, emitError] = onSnapshot.mock.lastCall;
    return { result, emitSnapshot, emitError, unsubscribe };
  }

  it('skips the cached snapshot that a restart raises', async () => {
    const { result, emitSnapshot } = startRead();

    emitSnapshot({ metadata: { fromCache: true }, size: 0 });
    emitSnapshot({ metadata: { fromCache: false }, size: 1 });

    expect((await result).size).toBe(1);
  });

  it('rejects with unreachable after 35 seconds without an answer', async () => {
    const { result } = startRead();

    jest.advanceTimersByTime(35_000);

    await expect(result).rejects.toMatchObject({ errorCode: 'unreachable' });
  });

  it('leaves no listener and no timer after its timeout', async () => {
    const { result, unsubscribe } = startRead();

    jest.advanceTimersByTime(35_000);
    await Promise.allSettled([result]);

    expect(unsubscribe).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('converts the error of the listener', async () => {
    const { result, emitError } = startRead();

    emitError({ code: 'permission-denied' });

    await expect(result).rejects.toMatchObject({ errorCode: 'forbidden' });
  });
});
