import { screen } from '@testing-library/react-native';
import { enterText, pressAndroidBack, pressButton } from './support/interactions';
import { tapMessage } from './support/notifications';
import { launchInThread, QUESTION } from './support/threads';

const REASON = 'Please ask a statistician.';

describe('an open sheet', () => {
  let launch;

  beforeEach(async () => {
    launch = await launchInThread();
    await pressButton('Decline');
    await screen.findByLabelText('Reason for the student');
  });

  it('hides the screen below it from screen readers', () => {
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('does not cover the screen that a notification opens', async () => {
    const { device, expertId } = launch;

    tapMessage(device.services.pushService, { expertId, type: 'newBooking' });

    expect(await screen.findByRole('heading', { name: 'Upcoming calls' })).toBeVisible();
  });

  it('closes at Android Back, which leaves its screen open', async () => {
    pressAndroidBack();

    expect(await screen.findByLabelText('Reply')).toBeVisible();
  });

  it('asks at Android Back and keeps the typed text', async () => {
    await enterText('Reason for the student', REASON);

    pressAndroidBack();
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue(REASON)).toBeVisible();
  });

  it('closes when its typed text is discarded', async () => {
    await enterText('Reason for the student', REASON);

    await pressButton('Dismiss');
    await pressButton('Discard');

    expect(await screen.findByLabelText('Reply')).toBeVisible();
  });
});
