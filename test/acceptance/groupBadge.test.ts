import { screen, waitFor, within } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchWithGroup } from './support/groups';
import { layOutChat, pressAndroidBack, pressButton, pressControl } from './support/interactions';

const getGroupsTab = () => screen.getByRole('tab', { name: 'Groups' });

describe('the badge of the Groups tab', () => {
  it('counts a join request and a group with unread messages', async () => {
    const { groupId } = await launchWithGroup({ memberIds: ['sample-juma'], requesterIds: ['sample-neema'] });

    await runAction('postGroupText', { groupId, studentId: 'sample-juma' });

    expect(await within(getGroupsTab()).findByText('2')).toBeOnTheScreen();
  });

  it('stops counting a group once it is read', async () => {
    const { groupId } = await launchWithGroup({ memberIds: ['sample-juma'], requesterIds: ['sample-neema'] });
    await runAction('postGroupText', { groupId, studentId: 'sample-juma' });
    const badge = await within(getGroupsTab()).findByText('2');

    await pressButton('ECG Reading Club');
    await layOutChat();

    await waitFor(() => expect(badge).toHaveTextContent('1'));
  });

  it('does not count the messages of a muted group', async () => {
    const { groupId } = await launchWithGroup({ memberIds: ['sample-juma'] });
    await pressButton('ECG Reading Club');
    await pressButton('Group options');
    await pressControl('switch', 'Mute');
    await screen.findByRole('switch', { name: 'Mute', checked: true, disabled: false });
    pressAndroidBack();
    await pressButton('Back');

    await runAction('postGroupText', { groupId, studentId: 'sample-juma' });
    await screen.findByLabelText('1 unread message');

    expect(within(getGroupsTab()).queryByText('1')).toBeNull();
  });

  it('shows 5+ for six join requests', async () => {
    const { groupId } = await launchWithGroup();

    for (let index = 0; index < 6; index++) {
      const { studentId } = await runAction('createStudent', { displayName: `Student ${index}` });
      await runAction('requestToJoin', { groupId, studentId });
    }

    expect(await within(getGroupsTab()).findByText('5+')).toBeOnTheScreen();
  });
});
