import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { FIREBASE_OPTIONS } from '../../dev/environment';
import { runAction } from '../../dev/simulator/client';
import { readPaths } from '../jest/countingFirestore';
import { createDevice } from './support/device';
import { openThread, pressTab } from './support/interactions';

jest.mock('firebase/firestore', () => jest.requireActual('../jest/countingFirestore').firestoreModule);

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
    readPaths.length = 0;
    await (await createDevice()).launchApp(customToken);
    await pressTab('Conversations');
    await openThread();
    await screen.findByText('Message 10000');
  });

  it('opens with at most 60 reads since the launch', () => {
    expect(readPaths.filter((path) => path.includes('/messages/'))).toHaveLength(30);
    expect(readPaths.length).toBeLessThanOrEqual(60);
  });

  it('loads the next page at the end of the list', async () => {
    const getList = () => screen.getByTestId('GC_WRAPPER').findByType(FlatList);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data.at(-1).text).toBe('Message 9941'));
  });
});
