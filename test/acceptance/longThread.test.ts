import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { FIREBASE_OPTIONS } from '../../dev/environment';
import { runAction } from '../../dev/simulator/client';
import { createDevice } from './support/device';
import { openThread, pressTab } from './support/interactions';

/** The path of each document that a listener has received from the server, once per listener. */
const mockReadPaths = [];

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  function onSnapshot(target, options, onNext, onError) {
    const knownPaths = new Set();
    function countReads(snapshot) {
      const documents = snapshot.metadata.fromCache ? [] : (snapshot.docs ?? [snapshot]);
      const newPaths = documents.map(({ ref }) => ref.path).filter((path) => !knownPaths.has(path));
      for (const path of newPaths) knownPaths.add(path);
      mockReadPaths.push(...newPaths);
      onNext(snapshot);
    }
    return firestore.onSnapshot(target, options, countReads, onError);
  }
  return { ...firestore, onSnapshot };
});

describe('a thread of 10,000 messages', () => {
  let customToken;

  beforeAll(async () => {
    const expert = await runAction('createExpert', {});
    const { threadId } = await runAction('askQuestion', expert);
    const { projectId } = await runAction('copyAsLongThread', { threadId, messageCount: 10_000 });
    jest.replaceProperty(FIREBASE_OPTIONS, 'projectId', projectId);
    customToken = await runAction('createExpertToken', expert);
  });

  beforeEach(async () => {
    mockReadPaths.length = 0;
    await (await createDevice()).launchApp(customToken);
    await pressTab('Conversations');
    await openThread();
    await screen.findByText('Message 10000');
  });

  it('opens with at most 60 reads since the launch', () => {
    expect(mockReadPaths.filter((path) => path.includes('/messages/'))).toHaveLength(30);
    expect(mockReadPaths.length).toBeLessThanOrEqual(60);
  });

  it('loads the next page at the end of the list', async () => {
    const getList = () => screen.getByTestId('GC_WRAPPER').findByType(FlatList);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data.at(-1).text).toBe('Message 9941'));
  });
});
