import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { runAction } from '../../dev/simulator/client';
import { launchWithGroup } from './support/groups';
import { enterText, pressButton, sendReply } from './support/interactions';
import { attachToMessage, launchInThread, selectMessageAction } from './support/threads';

const ANSWER = 'It measures surprise.';

async function sendFailingPhoto(device) {
  jest.spyOn(device.services.fileTransfer, 'uploadFile').mockResolvedValue(503);
  await attachToMessage('Choose a photo');
  await screen.findByLabelText('Caption');
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Retry' });
}

async function launchInAnsweredThread() {
  const launch = await launchInThread();
  await sendReply(ANSWER);
  await screen.findByLabelText('Sent');
  await screen.findByText('In progress');
  return launch;
}

describe('the list row of a chat', () => {
  it('shows a message that failed', async () => {
    const { device } = await launchInThread();
    await sendFailingPhoto(device);

    await pressButton('Back');

    expect(await screen.findByText('Not sent: Photo')).toBeVisible();
  });

  it('shows a queued message', async () => {
    const { device } = await launchInThread();
    device.setOnline(false);
    await sendReply(ANSWER);
    await screen.findByLabelText('Waiting to send');

    await pressButton('Back');

    expect(await screen.findByText(`Waiting to send: ${ANSWER}`)).toBeVisible();
  });

  it('shows the draft of a group', async () => {
    await launchWithGroup();
    await pressButton('ECG Reading Club');
    await enterText('Message', 'See you on Saturday');

    await pressButton('Back');

    expect(await screen.findByText('Draft: See you on Saturday')).toBeVisible();
  });
});

describe('closing a thread', () => {
  it('is disabled while a message has failed', async () => {
    const { device } = await launchInAnsweredThread();
    await sendFailingPhoto(device);

    await pressButton('Close');
    await screen.findByText('A message was not sent. Retry or delete it first.');

    expect(screen.getByRole('button', { name: 'Mark as answered' })).toBeDisabled();
  });

  it('is disabled while the composer has text', async () => {
    await launchInAnsweredThread();
    await enterText('Reply', 'One more thing');

    await pressButton('Close');
    await screen.findByText('You have a message that is not sent yet. Send or clear it first.');

    expect(screen.getByRole('button', { name: 'Mark as answered' })).toBeDisabled();
  });
});

describe('a draft whose question expires', () => {
  beforeEach(async () => {
    const { threadId } = await launchInThread();
    await enterText('Reply', ANSWER);
    await runAction('moveReplyDeadline', { threadId });
    await screen.findByText('Not sent: this chat ended before the message arrived.');
  });

  it('can still be copied', async () => {
    await selectMessageAction(ANSWER, 'Copy text');

    expect(setStringAsync).toHaveBeenLastCalledWith(ANSWER);
  });

  it('offers no Retry', () => {
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
