import { screen, waitFor } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchWithGroup } from './support/groups';
import { enterText, layOutChat, pressButton, pressControl } from './support/interactions';
import { attachToMessage, selectMessageAction } from './support/threads';

const MEMBER_TEXT = 'Is Saturday still on?';

function waitForGroup(groupId, expectedFields) {
  return waitFor(async () =>
    expect(await runAction('getDocument', { path: `groups/${groupId}` })).toMatchObject(expectedFields),
  );
}

/** Opens a group in which Neema Kimaro has posted once. */
async function launchInGroupChat() {
  const launch = await launchWithGroup({ memberIds: ['sample-neema'] });
  await screen.findByText('No messages yet');
  await runAction('postGroupText', { groupId: launch.groupId, body: MEMBER_TEXT });
  await screen.findByLabelText('1 unread message');
  await pressButton('ECG Reading Club');
  await layOutChat();
  await waitForGroup(launch.groupId, { expertUnreadCount: 0 });
  return launch;
}

async function sendText(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

describe('group chat', () => {
  it("shows a member's message under their name", async () => {
    await launchInGroupChat();

    expect(await screen.findByText(MEMBER_TEXT)).toBeVisible();
    expect(screen.getByText('Neema Kimaro')).toBeVisible();
  });

  it('counts members, and not the expert, in "Seen by"', async () => {
    const { groupId } = await launchInGroupChat();
    await sendText('Yes, at 10:00.');
    await waitForGroup(groupId, { lastMessage: { text: 'Yes, at 10:00.' } });
    await runAction('postGroupText', { groupId, body: 'Asante!' });
    await waitForGroup(groupId, { lastMessage: { text: 'Asante!' }, expertUnreadCount: 0 });

    await runAction('readGroupMessages', { groupId });

    expect(await screen.findByText(/Seen by/)).toHaveTextContent(/^Seen by 1\b/);
  });

  it('pins an announcement until it is unpinned', async () => {
    const { groupId } = await launchInGroupChat();
    await attachToMessage('Announcement');
    await sendText('Bring two tracings.');
    await waitForGroup(groupId, { pinnedAnnouncements: [{ body: 'Bring two tracings.' }] });

    await pressButton(/^Announcement: Bring two tracings/);
    await pressButton('Unpin');

    await waitForGroup(groupId, { pinnedAnnouncements: [] });
  });

  it('sends a file', async () => {
    const { groupId } = await launchInGroupChat();

    await attachToMessage('File');
    await pressButton('Send');

    await waitForGroup(groupId, { lastMessage: { type: 'file', text: 'certificate.pdf' } });
  });

  it("downloads and opens a member's file", async () => {
    const { device, groupId } = await launchInGroupChat();
    await runAction('shareGroupMedia', { groupId });

    await pressButton(/^Download/);
    await pressButton('Open file');

    await waitFor(() => expect(device.services.fileTransfer.openFile).toHaveBeenCalledTimes(1));
  });

  it("deletes a member's message", async () => {
    await launchInGroupChat();

    await selectMessageAction(MEMBER_TEXT, 'Delete for everyone');
    await pressButton('Delete message');

    expect(await screen.findByText('This message was deleted')).toBeVisible();
  });

  it('removes the sender of a message', async () => {
    await launchInGroupChat();

    await selectMessageAction(MEMBER_TEXT, 'Remove Neema Kimaro');
    await pressButton('Remove member');

    expect(await screen.findByText('0 members')).toBeVisible();
  });

  it('stops members from posting in announcements-only mode', async () => {
    const { groupId } = await launchInGroupChat();
    await pressButton('Group options');

    await pressControl('switch', 'Announcements only');
    await screen.findByRole('switch', { name: 'Announcements only', checked: true });

    await expect(runAction('postGroupText', { groupId })).rejects.toThrow(/permission/i);
  });

  it('stores mute on the group', async () => {
    const { groupId } = await launchInGroupChat();
    await pressButton('Group options');

    await pressControl('switch', 'Mute');

    await waitForGroup(groupId, { isMuted: true });
  });
});
