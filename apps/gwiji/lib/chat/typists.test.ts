import { watchTypists } from './typists';

let typistIds;
let emitStatuses;

const createStatus = (id, typedAtMs) => ({ id, typedAt: new Date(typedAtMs) });

beforeEach(() => {
  jest.useFakeTimers();
  typistIds = [];
  const source = { listenToPage: (_bounds, { onItems }) => void (emitStatuses = onItems) };
  watchTypists(source, 'expert', (typists) => (typistIds = typists.map(({ id }) => id)));
  emitStatuses([createStatus('juma', 1_000)]);
});

afterEach(() => jest.useRealTimers());

describe('watchTypists', () => {
  it("reports only a new status, whatever the phone's clock says", () => {
    emitStatuses([createStatus('neema', 2_000), createStatus('juma', 1_000)]);
    jest.advanceTimersByTime(4_999);

    expect(typistIds).toEqual(['neema']);
  });

  it('ignores a status after 5 s', () => {
    emitStatuses([createStatus('neema', 2_000)]);
    jest.advanceTimersByTime(5_000);

    expect(typistIds).toEqual([]);
  });

  it('extends a status that is written again', () => {
    emitStatuses([createStatus('neema', 2_000)]);
    jest.advanceTimersByTime(3_000);
    emitStatuses([createStatus('neema', 5_000)]);
    jest.advanceTimersByTime(3_000);

    expect(typistIds).toEqual(['neema']);
  });

  it("ignores the user's own status", () => {
    emitStatuses([createStatus('expert', 2_000)]);

    expect(typistIds).toEqual([]);
  });
});
