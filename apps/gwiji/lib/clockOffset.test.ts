import { measureClockOffsetMs } from './clockOffset';

const SERVER_TIME_MS = Date.parse('2027-01-04T09:00:00Z');

function measureAt(deviceTime, delayMs) {
  jest.useFakeTimers({ now: new Date(deviceTime) });
  return measureClockOffsetMs(async () => {
    jest.advanceTimersByTime(delayMs);
    return SERVER_TIME_MS;
  });
}

afterEach(() => jest.useRealTimers());

describe('measureClockOffsetMs', () => {
  it('is 0 for a correct clock on a slow connection', async () => {
    expect(await measureAt('2027-01-04T09:00:00Z', 8_000)).toBe(0);
  });

  it('is minus three hours for a clock that is three hours fast', async () => {
    expect(await measureAt('2027-01-04T12:00:00Z', 300)).toBe(-10_800_000);
  });

  it('discards an answer that waited for a suspended app', async () => {
    expect(await measureAt('2027-01-04T09:00:00Z', 600_000)).toBeNull();
  });
});
