import { CallHeartbeat } from './callHeartbeat';

const SERVER_TIME_MS = Date.parse('2027-01-04T10:00:00+03:00');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a heartbeat whose server answers only the first request. */
async function startHeartbeat(state = 'live') {
  const recordHeartbeat = jest
    .fn()
    .mockRejectedValue(new Error('The server is unreachable.'))
    .mockResolvedValueOnce({ state, serverTimeMs: SERVER_TIME_MS });
  const heartbeat = new CallHeartbeat(recordHeartbeat);
  heartbeat.startSending();
  await jest.advanceTimersByTimeAsync(0);
  return { heartbeat, recordHeartbeat, getState: heartbeat.store.getState };
}

describe('CallHeartbeat', () => {
  it('sends every ten seconds, also after failures', async () => {
    const { recordHeartbeat } = await startHeartbeat();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(recordHeartbeat).toHaveBeenCalledTimes(4);
  });

  it('reports connected media at once', async () => {
    const { heartbeat, recordHeartbeat } = await startHeartbeat();

    heartbeat.setMediaConnected(true);

    expect(recordHeartbeat.mock.calls).toEqual([[false], [true]]);
  });

  it('keeps the server time when the device date changes', async () => {
    const { getState } = await startHeartbeat();

    jest.setSystemTime(new Date('2020-01-01'));
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getState().serverNow).toEqual(new Date(SERVER_TIME_MS + 5_000));
  });

  it('is not set back by a slow answer', async () => {
    const { heartbeat, getState } = await startHeartbeat();
    await jest.advanceTimersByTimeAsync(9_000);

    heartbeat.applyStatus({ state: 'live', serverTimeMs: SERVER_TIME_MS + 1_000 });

    expect(getState().serverNow).toEqual(new Date(SERVER_TIME_MS + 9_000));
  });

  it('catches up after the monotonic clock was suspended', async () => {
    const { heartbeat, getState } = await startHeartbeat();

    heartbeat.applyStatus({ state: 'live', serverTimeMs: SERVER_TIME_MS + 40_000 });

    expect(getState().serverNow).toEqual(new Date(SERVER_TIME_MS + 40_000));
  });

  it.each([
    [60_000, 'running'],
    [61_000, 'timedOut'],
  ])('after %i ms without an answer has phase %s', async (elapsedMs, expectedPhase) => {
    const { getState } = await startHeartbeat();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getState().phase).toBe(expectedPhase);
  });

  it('learns from an answer that the call is finished', async () => {
    const { getState } = await startHeartbeat('ended');

    expect(getState().phase).toBe('finished');
  });
});
