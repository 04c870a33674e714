import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FIREBASE_OPTIONS } from '../../dev/environment';
import { runAction } from '../../dev/simulator/client';
import { readPaths } from '../jest/countingFirestore';
import { createDevice } from './support/device';
import { layOutChat, pressButton, pressTab } from './support/interactions';

jest.mock('firebase/firestore', () => jest.requireActual('../jest/countingFirestore').firestoreModule);

const countMembershipsRead = () => new Set(readPaths.filter((path) => path.startsWith('memberships/'))).size;

describe('a group of 500 members and 10,000 messages', () => {
  let customToken;

  beforeAll(async () => {
    const expert = await runAction('createExpert', {});
    const { groupId } = await runAction('createGroup', expert);
    const { projectId } = await runAction('copyAsLongGroup', { groupId, messageCount: 10_000 });
    jest.replaceProperty(FIREBASE_OPTIONS, 'projectId', projectId);
    customToken = await runAction('createExpertToken', expert);
  });

  beforeEach(async () => {
    readPaths.length = 0;
    await (await createDevice()).launchApp(customToken);
    await pressTab('Groups');
    await pressButton('ECG Reading Club');
    await layOutChat();
    await screen.findByText(/Seen by 500/);
  });

  it('opens with at most 60 reads since the launch', () => {
    expect(readPaths.filter((path) => path.includes('/messages/'))).toHaveLength(30);
    expect(readPaths.length).toBeLessThanOrEqual(60);
  });

  it('reads the members 25 at a time', async () => {
    await pressTab('Members');
    const firstMember = await screen.findByText('Agnes Bakari');
    expect(countMembershipsRead()).toBe(25);

    fireEvent(firstMember, 'endReached');

    await waitFor(() => expect(countMembershipsRead()).toBe(50));
  });
});
