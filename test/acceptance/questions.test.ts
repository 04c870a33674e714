import { screen, waitFor, within } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchAsExpert } from './support/device';
import { enterText, openThread, pressButton, pressTab, sendReply } from './support/interactions';
import { launchWithQuestion } from './support/threads';

describe('inbox', () => {
  it('acceptance 3: both tabs show their empty messages', async () => {
    await launchAsExpert();

    expect(await screen.findByText('No new questions yet')).toBeVisible();
    await pressTab('Conversations');
    expect(await screen.findByText('No conversations yet')).toBeVisible();
  });

  it('acceptance 4: a 5,000 question appears under Paid threads and pays 4,250', async () => {
    await launchWithQuestion();

    expect(within(screen.getByRole('button', { name: 'Neema Kimaro' })).getByText('TSh 5,000')).toBeVisible();
    await pressTab('Wallet');
    expect(await screen.findByText('+4,250')).toBeVisible();
    expect(await screen.findByText('TSh 4,250')).toBeVisible();
  });

  it('lists the most urgent question first', async () => {
    const { expertId } = await launchWithQuestion();
    const { threadId } = await runAction('askQuestion', { expertId, studentId: 'sample-juma' });

    await runAction('moveReplyDeadline', { threadId, remainingHours: 3.5 });
    await screen.findByText('3 h left to reply');

    expect(screen.getAllByText(/left to reply/)[0]).toHaveTextContent('3 h left to reply');
  });

  it('clears the unread count when the thread has been opened', async () => {
    await launchWithQuestion();
    await screen.findByLabelText('1 unread message');

    await openThread();
    await pressButton('Back');
    await screen.findByText('Paid threads');

    await waitFor(() => expect(screen.queryAllByLabelText('1 unread message').length).toBe(0));
  });
});

describe('thread', () => {
  it('acceptance 5: declining with a reason refunds the question', async () => {
    await launchWithQuestion();
    await openThread();

    await pressButton('Decline');
    await enterText('Reason for the student', 'Please ask a statistician.');
    await pressButton('Decline and refund');

    expect(await screen.findByText('Refunded')).toBeVisible();
    await pressButton('Back');
    await pressTab('Wallet');
    expect(await screen.findByText('Refund to Neema Kimaro')).toBeVisible();
    expect(screen.getByText('−4,250')).toBeVisible();
  });

  it('needs a reason to decline', async () => {
    await launchWithQuestion();
    await openThread();

    await pressButton('Decline');
    await pressButton('Decline and refund');

    expect(await screen.findByText('Give a reason.')).toBeVisible();
  });

  it('moves to Conversations after the first reply', async () => {
    await launchWithQuestion();
    await openThread();

    await sendReply('It measures surprise.');
    await pressButton('Back');
    await pressTab('Conversations');

    expect(await screen.findByText('You: It measures surprise.')).toBeVisible();
  });

  it('stays in History after it is closed', async () => {
    await launchWithQuestion();
    await openThread();
    await sendReply('It measures surprise.');

    await pressButton('Close');
    await pressButton('Mark as answered');
    await screen.findByText('This thread is closed');
    await pressButton('Back');
    await pressButton('History');

    expect(await screen.findByRole('button', { name: 'Answered' })).toHaveTextContent(/Neema Kimaro/);
  });

  it('is refunded at the reply deadline', async () => {
    const { threadId } = await launchWithQuestion();
    await openThread();

    await runAction('moveReplyDeadline', { threadId });

    expect(await screen.findByText('TSh 5,000 was refunded to the student')).toBeVisible();
  });

  it('disables Decline while a message is queued', async () => {
    const { device } = await launchWithQuestion();
    await openThread();
    device.setOnline(false);
    await sendReply('It measures surprise.');

    await pressButton('Decline');
    await screen.findByText('Wait until your message has been sent.');

    expect(screen.getByRole('button', { name: 'Decline and refund' })).toBeDisabled();
  });

  it('keeps the text of a reply that arrives too late', async () => {
    const { device, threadId } = await launchWithQuestion();
    await openThread();
    device.setOnline(false);
    await sendReply('It measures surprise.');
    await runAction('moveReplyDeadline', { threadId });

    device.setOnline(true);
    await screen.findByText('Not sent: this chat ended before the message arrived.');

    expect(screen.getByText('It measures surprise.')).toBeVisible();
  });
});
