import { MAX_GROUP_COUNT, MAX_SLOT_COUNT } from '@gwiji/domain';
import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { readPaths } from '../jest/countingFirestore';
import { createDevice } from './support/device';

jest.mock('firebase/firestore', () => jest.requireActual('../jest/countingFirestore').firestoreModule);

const SLOTS = Array.from({ length: MAX_SLOT_COUNT }, (_, index) => ({
  weekday: index % 7,
  startMinute: index * 30,
  endMinute: index * 30 + 15,
}));

describe('the launch', () => {
  it('reads none of 42 slots and 20 groups', async () => {
    const expert = await runAction('createExpert', { slots: SLOTS });
    for (let index = 0; index < MAX_GROUP_COUNT; index++) await runAction('createGroup', expert);

    await (await createDevice()).launchApp(await runAction('createExpertToken', expert));
    await screen.findByText('No new questions yet');
    await screen.findByText(/^(Closed|Open until)/);

    expect(readPaths).toContain(`publicProfiles/${expert.expertId}`);
    expect(readPaths.filter((path) => /^(slots|groups)\//.test(path))).toEqual([]);
  });
});
