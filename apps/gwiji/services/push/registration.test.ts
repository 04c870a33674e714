import { setImmediate } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestPermissionsAsync } from 'expo-notifications';
import { notificationSystem, resetNotificationSystem } from '../../../../test/jest/notificationsModule';
import { MESSAGE, REMINDER } from '../../../../test/jest/pushMessages';
import { createExpoPushService } from './expoPushService';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../../../test/jest/notificationsModule').notificationsModule,
);

let pushService;
let reportNetworkState;

function launchService() {
  pushService = createExpoPushService({ subscribe: (listener) => (reportNetworkState = listener) });
  pushService.onMessage(() => true);
}

async function unregisterOffline() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await pushService.register();
  notificationSystem.isOnline = false;
  await pushService.unregister();
}

async function restoreNetwork() {
  notificationSystem.isOnline = true;
  reportNetworkState(true);
  await setImmediate();
}

beforeEach(async () => {
  resetNotificationSystem();
  await AsyncStorage.clear();
  launchService();
});

describe('registration', () => {
  it('returns the native token', async () => {
    expect(await pushService.register()).toEqual({ pushToken: 'native-token', pushPlatform: 'android' });
  });

  it('returns null in a build without push credentials', async () => {
    notificationSystem.nativeToken = null;

    expect(await pushService.register()).toBeNull();
  });

  it('removes the messages and reminders that are still being added at sign-out', async () => {
    await Promise.all([
      pushService.showMessage(MESSAGE, null),
      pushService.setReminders([REMINDER]),
      pushService.unregister(),
    ]);

    expect(notificationSystem.presentedRequests.size).toBe(0);
    expect(notificationSystem.scheduledRequests.size).toBe(0);
  });

  it('revokes the token at sign-out', async () => {
    await pushService.register();

    await pushService.unregister();

    expect(notificationSystem.nativeToken).toBe('replacement-token');
  });

  it('revokes the token of an offline sign-out at the next connection, also after a restart', async () => {
    await unregisterOffline();
    launchService();

    await restoreNetwork();

    expect(notificationSystem.nativeToken).toBe('replacement-token');
  });

  it('does not revoke the token of the next session', async () => {
    await unregisterOffline();
    await pushService.register();

    await restoreNetwork();

    expect(notificationSystem.nativeToken).toBe('native-token');
  });
});

describe('permission', () => {
  it.each([
    ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
    ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (expectedPermission, response) => {
    notificationSystem.permission = response;

    expect(await pushService.getPermission()).toBe(expectedPermission);
  });

  it('is not requested again once it is granted', async () => {
    await pushService.requestPermission();
    requestPermissionsAsync.mockClear();

    await pushService.requestPermission();

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is granted after the user accepts the prompt', async () => {
    expect(await pushService.requestPermission()).toBe('granted');
  });
});
