import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { createDevice } from './support/device';
import { pressButton, pressTab } from './support/interactions';
import { shareStatement } from './support/statements';

let mockProjectId;
/** The size of each listener's result; null until the server has answered. */
const mockListeners = [];

jest.mock('firebase/app', () => {
  const sdk = jest.requireActual('firebase/app');
  return {
    ...sdk,
    initializeApp: (options, name) => sdk.initializeApp({ ...options, projectId: mockProjectId }, name),
  };
});

jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  function onSnapshot(source, options, onNext, onError) {
    const listener = { documentCount: null };
    mockListeners.push(listener);
    function countDocuments(snapshot) {
      // Firestore bills one read for an empty result.
      if (!snapshot.metadata.fromCache) listener.documentCount = snapshot.size || 1;
      onNext(snapshot);
    }
    const unsubscribe = sdk.onSnapshot(source, options, countDocuments, onError);
    return () => {
      listener.documentCount ??= 0;
      unsubscribe();
    };
  }
  return { ...sdk, onSnapshot };
});

let device;
let expertId;

beforeAll(async () => {
  ({ expertId } = await runAction('createExpert', {}));
  mockProjectId = await runAction('seedIsolatedProject', { expertId, rowCount: 10_000, dayCount: 800 });
});

beforeEach(async () => {
  device = await createDevice();
  await device.launchApp(await runAction('createExpertToken', { expertId }));
  await screen.findByRole('tab', { name: 'Wallet' });
});

async function countReads(interact) {
  const firstIndex = mockListeners.length;
  await interact();
  const getCounts = () => mockListeners.slice(firstIndex).map(({ documentCount }) => documentCount);
  await waitFor(() => expect(getCounts()).not.toContain(null));
  return getCounts().reduce((sum, count) => sum + count);
}

async function openTab(tabName, expectedText) {
  await pressTab(tabName);
  await screen.findAllByText(expectedText);
}

describe('with 10,000 transactions', () => {
  it.each([
    ['Wallet', 'Zawadi Hamisi'],
    ['Earnings', 'Net earnings'],
  ])('%s opens with at most 60 document reads', async (tabName, expectedText) => {
    expect(await countReads(() => openTab(tabName, expectedText))).toBeLessThanOrEqual(60);
  });

  it('the end of the history loads one more page', async () => {
    await openTab('Wallet', 'Zawadi Hamisi');

    const readCount = await countReads(() =>
      fireEvent(screen.getAllByText('Zawadi Hamisi')[0], 'endReached'),
    );

    // The first page is attached again with a fixed end.
    expect(readCount).toBe(30);
  });

  it('a statement of several pages closes at the opening balance of the next', async () => {
    await pressTab('Wallet');
    await pressButton('Monthly statement');
    const { openingBalanceTzs } = await shareStatement(device);

    await pressButton('Earlier');

    expect((await shareStatement(device)).closingBalanceTzs).toBe(openingBalanceTzs);
  });
});
