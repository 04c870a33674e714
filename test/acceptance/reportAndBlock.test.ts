import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { enterText, pressButton, pressControl, pressTab } from './support/interactions';
import { launchInThread, QUESTION, selectMessageAction } from './support/threads';

async function blockStudent() {
  await pressButton('More options');
  await pressButton('Block student');
  await pressButton('Yes, block');
  await screen.findByText('Unblock student');
  await pressButton('Dismiss');
}

async function openStudentReport() {
  await pressButton('More options');
  await pressButton('Report student');
}

describe('reporting', () => {
  it('delivers a reported message to the reviewer', async () => {
    const { expertId } = await launchInThread();

    await selectMessageAction(QUESTION, 'Report message');
    await pressControl('radio', 'Exam cheating');
    await pressButton('Send report');

    expect(await screen.findByText('Report sent')).toBeVisible();
    expect(await runAction('listAbuseReports', { expertId })).toMatchObject([
      { category: 'cheating', message: { body: QUESTION } },
    ]);
  });

  it('needs a description when no category fits', async () => {
    await launchInThread();
    await openStudentReport();

    await pressControl('radio', 'Something else');
    await pressButton('Send report');

    expect(await screen.findByText('Tell us what happened.')).toBeVisible();
  });

  it('asks before it discards a typed description', async () => {
    await launchInThread();
    await openStudentReport();

    await enterText('What happened', 'She offered me money.');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('blocking', () => {
  it('refuses the next question of the student', async () => {
    const { expertId } = await launchInThread();

    await blockStudent();

    await expect(runAction('askQuestion', { expertId })).rejects.toMatchObject({
      errorCode: 'studentBlocked',
    });
  });

  it('is undone from Settings', async () => {
    const { expertId } = await launchInThread();
    await blockStudent();
    await pressButton('Back');

    await pressTab('Settings');
    await pressButton('Blocked students');
    await screen.findByText(/Tap a name to unblock/);
    await pressButton('Neema Kimaro');
    await pressButton('Yes, unblock');

    expect(await screen.findByText('Nobody is blocked')).toBeVisible();
    expect(await runAction('askQuestion', { expertId })).toMatchObject({ state: 'completed' });
  });
});
