import { NOTIFICATION_PREFERENCES } from '@gwiji/domain';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, pressControl, pressTab } from './support/interactions';
import { getStoredExpert, launchRegistered } from './support/notifications';

async function openPreferences(permission = 'granted') {
  const launch = await launchRegistered();
  launch.pushService.permission = permission;
  await pressTab('Settings');
  await pressButton('Notifications');
  await screen.findByRole('switch', { name: 'New questions' });
  return launch;
}

async function setSwitch(name, checked) {
  await pressControl('switch', name);
  await screen.findByRole('switch', { name, checked });
}

describe('notification preferences', () => {
  it('start with a switch that is on for each preference', async () => {
    await openPreferences();

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(NOTIFICATION_PREFERENCES.length);
  });

  it('store the switches that are off', async () => {
    const { expertId } = await openPreferences();

    await setSwitch('New members', false);
    await setSwitch('SMS or e-mail backup', false);
    await setSwitch('New members', true);

    expect((await getStoredExpert(expertId)).disabledNotifications).toEqual(['contactFallback']);
  });

  it('cannot be changed offline', async () => {
    const { device } = await openPreferences();

    device.setOnline(false);

    expect(screen.getByRole('switch', { name: 'New questions' })).toBeDisabled();
  });
});

describe('notification permission', () => {
  it('is requested from the screen', async () => {
    await openPreferences('requestable');

    await pressButton('Allow notifications');

    expect(await screen.findByText('Allowed on this phone')).toBeVisible();
  });

  it('links to the system settings when it is blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openPreferences('blocked');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again on return from the system settings', async () => {
    const { device, pushService } = await openPreferences('blocked');
    await screen.findByText('Blocked on this phone');

    device.setAppState('background');
    pushService.permission = 'granted';
    device.setAppState('active');

    expect(await screen.findByText('Allowed on this phone')).toBeVisible();
  });
});
