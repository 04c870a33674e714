import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import * as dates from '../../apps/gwiji/lib/dates';
import { runAction } from '../../dev/simulator/client';
import {
  enterText,
  openThread,
  pressButton,
  pressControl,
  pressTab,
  sendReply,
} from './support/interactions';
import {
  attachToMessage,
  launchInThread,
  launchWithQuestion,
  QUESTION,
  selectMessageAction,
  waitForMessages,
} from './support/threads';

describe('chat', () => {
  it('acceptance 11: a text queues offline and sends after reconnection, with its ticks updating', async () => {
    const { device, threadId } = await launchInThread();
    device.setOnline(false);

    await sendReply('It measures surprise.');
    expect(await screen.findByLabelText('Waiting to send')).toBeVisible();

    device.setOnline(true);
    expect(await screen.findByLabelText('Sent')).toBeVisible();
    await screen.findByText('In progress');

    await runAction('advanceStudentCursor', { threadId, cursorField: 'deliveredUpTo' });
    expect(await screen.findByLabelText('Delivered')).toBeVisible();

    await runAction('advanceStudentCursor', { threadId, cursorField: 'readUpTo' });
    expect(await screen.findByLabelText('Read')).toBeVisible();
  });

  it('shows that the student is typing', async () => {
    const { threadId } = await launchInThread();

    await waitFor(async () => {
      await runAction('reportStudentTyping', { threadId });
      expect(screen.getByText('typing…')).toBeVisible();
    });
  });

  it('tells the student that the expert is typing', async () => {
    const { expertId, threadId } = await launchInThread();

    await enterText('Reply', 'It');

    await waitFor(async () =>
      expect(await runAction('listDocuments', { path: `threads/${threadId}/typing` })).toMatchObject([
        { id: expertId },
      ]),
    );
  });

  it('renders no message row at a keystroke', async () => {
    const { device } = await launchWithQuestion();
    device.setOnline(false);
    await screen.findByText(/^Offline · updated/);
    // Each render of a row formats its time, and offline no receipt can change a row.
    const formatClockTime = jest.spyOn(dates, 'formatClockTime');
    await openThread();
    await screen.findByText(QUESTION);
    expect(formatClockTime).toHaveBeenCalled();
    formatClockTime.mockClear();

    // Nothing is awaited, so no snapshot can cause a render between the keystroke and the assertion.
    fireEvent.changeText(screen.getByLabelText('Reply'), 'I');

    expect(screen.getByRole('button', { name: 'Send' })).toBeVisible();
    expect(formatClockTime).not.toHaveBeenCalled();
  });

  it('sends a reply with the quoted message', async () => {
    const { threadId } = await launchInThread();

    await selectMessageAction(QUESTION, 'Reply to this');
    await sendReply('It measures surprise.');

    const [question, reply] = await waitForMessages(threadId, [{}, { body: 'It measures surprise.' }]);
    expect(reply.replyTo).toEqual({
      id: question.id,
      senderId: 'sample-neema',
      type: 'text',
      body: QUESTION,
    });
  });

  it('copies the text of a message', async () => {
    await launchInThread();

    await selectMessageAction(QUESTION, 'Copy text');

    expect(setStringAsync).toHaveBeenCalledWith(QUESTION);
  });

  it('opens a link in a message', async () => {
    await launchInThread();
    Linking.openURL.mockResolvedValue(true);
    await sendReply('Read who.int/guides.');

    await pressControl('link', 'who.int/guides');

    expect(Linking.openURL).toHaveBeenCalledWith('https://who.int/guides');
  });

  it('keeps a draft across a restart', async () => {
    const { device } = await launchInThread();
    await enterText('Reply', 'It measures');

    await device.restartApp();
    await openThread();

    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('It measures');
  });
});

describe('a cold start without a network', () => {
  async function restartOffline(device) {
    device.setOnline(false);
    await device.restartApp();
    await screen.findByText(/^Offline/);
  }

  it('shows the text of a question that was never opened', async () => {
    const { device } = await launchWithQuestion();

    await restartOffline(device);
    await openThread();

    expect(await screen.findByText(QUESTION)).toBeVisible();
  });

  it('shows the wallet history', async () => {
    const { device } = await launchWithQuestion();
    await pressTab('Wallet');
    await screen.findByText('+4,250');

    await restartOffline(device);
    await pressTab('Wallet');

    expect(await screen.findByText('+4,250')).toBeVisible();
  });

  it('shows a reply that was sent after its thread was left', async () => {
    const { device } = await launchInThread();
    device.setOnline(false);
    await sendReply('It measures surprise.');
    await pressButton('Back');
    await pressTab('Conversations');
    device.setOnline(true);
    await screen.findByText('You: It measures surprise.');

    await restartOffline(device);
    await pressTab('Conversations');
    await openThread();

    expect(await screen.findByText('It measures surprise.')).toBeVisible();
  });
});

describe('saved replies', () => {
  async function launchWithSavedReply() {
    await launchInThread();
    await attachToMessage('Saved replies');
    await screen.findByText('No saved replies yet');
    await pressButton('New saved reply');
    await enterText('Text of the reply', 'Karibu tena.');
    await pressButton('Save');
  }

  it('are inserted after the typed text', async () => {
    await launchWithSavedReply();
    await enterText('Reply', 'Asante.');

    await attachToMessage('Saved replies');
    await pressButton('Karibu tena.');

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Asante. Karibu tena.');
  });

  it('are edited', async () => {
    await launchWithSavedReply();
    await attachToMessage('Saved replies');

    await pressButton('Edit saved reply');
    await enterText('Text of the reply', 'Karibu sana.');
    await pressButton('Save');
    await attachToMessage('Saved replies');

    expect(await screen.findByText('Karibu sana.')).toBeVisible();
  });

  it('are deleted', async () => {
    await launchWithSavedReply();
    await attachToMessage('Saved replies');

    await pressButton('Edit saved reply');
    await pressButton('Delete');
    await pressButton('Delete saved reply');
    await attachToMessage('Saved replies');

    expect(await screen.findByText('No saved replies yet')).toBeVisible();
  });
});
