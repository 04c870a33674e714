import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { runAction } from '../../dev/simulator/client';
import { launchAsExpert } from './support/device';
import {
  enterText,
  openThread,
  pressButton,
  pressControl,
  pressTab,
  sendReply,
} from './support/interactions';
import { launchInThread } from './support/threads';

async function launchIntoSetting(rowTitle) {
  const launch = await launchAsExpert();
  await pressTab('Settings');
  await pressButton(rowTitle);
  return launch;
}

const getPublicProfile = (expertId) => runAction('getPublicProfile', { expertId });

describe('partner ID', () => {
  async function launchWithPartnerId(partnerId) {
    const { expertId } = await launchIntoSetting('Partner ID');
    await enterText('Your partner ID', partnerId);
    await pressButton('Link ID');
    await screen.findByText('Linked');
    await waitFor(() => expect(screen.queryAllByText('Link ID').length).toBe(0));
    return async () => (await runAction('getDocument', { path: `experts/${expertId}` })).partnerId;
  }

  it('is stored as entered', async () => {
    const getStoredPartnerId = await launchWithPartnerId('udsm/Staff 0042 ');

    expect(await getStoredPartnerId()).toBe('udsm/Staff 0042');
  });

  it('is removed by Unlink', async () => {
    const getStoredPartnerId = await launchWithPartnerId('P-1');

    await pressButton('Partner ID');
    await pressButton('Unlink ID');

    expect(await screen.findByText('Not linked')).toBeVisible();
    expect(await getStoredPartnerId()).toBeNull();
  });
});

describe('media storage', () => {
  it('deletes the downloaded files', async () => {
    const { device, threadId } = await launchInThread();
    const { blobsByPath } = device.services.fileTransfer;
    await runAction('sendStudentMedia', { threadId, type: 'photo' });
    await screen.findByRole('button', { name: 'Open photo' });
    expect(blobsByPath.size).toBe(1);
    await pressButton('Back');

    await pressTab('Settings');
    await pressButton('Media storage');
    await pressButton(/^Clear \d+ KB$/);

    expect(await screen.findByText('0 KB')).toBeVisible();
    expect(blobsByPath.size).toBe(0);
  });
});

describe('legal documents', () => {
  it.each([
    ['Terms of service', 'https://gwiji.example/terms'],
    ['Privacy policy', 'https://gwiji.example/privacy'],
  ])('%s opens its configured URL', async (rowTitle, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await launchIntoSetting(rowTitle);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });
});

describe('rates', () => {
  it('acceptance 8: a minimum call of 3 minutes shows an error and blocks saving', async () => {
    await launchIntoSetting('Shortest call');

    await enterText('Shortest call', '3');

    expect(await screen.findByText('Enter 5 to 60 minutes.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows the take-home pay of a typed rate', async () => {
    await launchIntoSetting('Paid question');

    await enterText('Paid question', '3 330');

    expect(await screen.findByText('You receive TSh 2,830')).toBeVisible();
  });

  it('publishes a saved rate to students', async () => {
    const { expertId } = await launchIntoSetting('Paid question');

    await enterText('Paid question', 'Tshs. 7,500/-');
    await pressButton('Save');

    await waitFor(async () => expect((await getPublicProfile(expertId)).messageRateTzs).toBe(7_500));
  });

  it('cannot be saved offline', async () => {
    const { device } = await launchIntoSetting('Paid question');
    await enterText('Paid question', '7500');
    await screen.findByRole('button', { name: 'Save', disabled: false });

    device.setOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before it discards an edit', async () => {
    await launchIntoSetting('Paid question');
    await enterText('Paid question', '7500');
    await screen.findByRole('button', { name: 'Save', disabled: false });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('availability', () => {
  it('saves an overnight range as two slots', async () => {
    const { expertId } = await launchAsExpert({ slots: [] });
    await pressTab('Settings');
    await pressButton('Availability');

    await pressButton('Add hours');
    await pressButton('Until');
    await enterText('Until', '02:00');
    await screen.findByText('These hours end on the next day.');
    await pressButton('Done');
    await pressButton('Save');

    await waitFor(async () =>
      expect((await getPublicProfile(expertId)).slots).toEqual([
        { weekday: 1, startMinute: 480, endMinute: 1_440 },
        { weekday: 2, startMinute: 0, endMinute: 120 },
      ]),
    );
  });

  it('refuses a question after bookings are paused', async () => {
    const { expertId } = await launchAsExpert();
    await pressTab('Settings');

    await pressControl('switch', 'Pause new bookings');
    await screen.findByRole('switch', { checked: true });

    await expect(runAction('askQuestion', { expertId })).rejects.toMatchObject({
      errorCode: 'bookingsPaused',
    });
  });
});

describe('preferences', () => {
  it('keeps the language across a restart', async () => {
    const { device } = await launchIntoSetting('Language');
    await pressControl('radio', 'Kiswahili');

    await device.restartApp();

    expect(await screen.findByText('Yaliyolipiwa')).toBeVisible();
  });

  it('switches to the light theme', async () => {
    await launchIntoSetting('Theme');

    await pressControl('radio', 'Light');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#111827' });
  });
});

describe('sign-out', () => {
  it("removes the expert's cached data", async () => {
    const { device, expertId } = await launchIntoSetting('Sign out');

    await pressButton('Yes, sign out');
    await screen.findByText('Send code');

    expect(
      await device.services.localDatabase.executeStatement('SELECT key FROM cached_queries WHERE uid = ?', [
        expertId,
      ]),
    ).toEqual([]);
  });

  it('warns about a queued message', async () => {
    const { device, expertId } = await launchAsExpert();
    await screen.findByText('No new questions yet');
    await runAction('askQuestion', { expertId });
    await openThread();
    device.setOnline(false);
    await sendReply('Habari');
    await pressButton('Back');

    await pressTab('Settings');
    await pressButton('Sign out');

    expect(
      await screen.findByText('1 message has not been sent. If you sign out now, it is lost.'),
    ).toBeVisible();
  });
});
