import { enableNetwork } from 'firebase/firestore';
import { startStallTimer } from './connection';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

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
