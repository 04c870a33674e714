import { setImmediate } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AndroidImportance, requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import {
  notificationSystem,
  receiveRemoteMessage,
  resetNotificationSystem,
  tapNotification,
} from '../../../../test/jest/notificationsModule';
import { createExpoPushService } from './expoPushService';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../../../test/jest/notificationsModule').notificationsModule,
);

const TAG = 'thread_t1';
const MESSAGE = {
  id: 'newQuestion_t1',
  expertId: 'expert',
  type: 'newQuestion',
  refId: 't1',
  title: 'New paid question',
  body: 'Neema paid.',
};
const REMINDER = {
  dueAt: new Date('2027-01-05T16:00:00Z'),
  message: { ...MESSAGE, id: 'reminder_1', type: 'questionReminder' },
};

let pushService;
let reportNetworkState;

function launchService() {
  pushService = createExpoPushService({ subscribe: (listener) => (reportNetworkState = listener) });
  pushService.onMessage(() => true);
}

/** Delivers `message` in the form that docs/notifications.md specifies for the push route. */
function pushMessage(message = MESSAGE) {
  return receiveRemoteMessage({
    tag: TAG,
    title: message.title,
    message: message.body,
    body: JSON.stringify(message),
    channelId: 'paidWork',
  });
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
  scheduleNotificationAsync.mockClear();
  await AsyncStorage.clear();
  launchService();
});

describe('display', () => {
  it('presents a stored notification on the channel of its type', async () => {
    await pushService.showMessage(MESSAGE, null);

    expect(notificationSystem.presentedRequests.get(TAG)).toMatchObject({
      content: { title: 'New paid question', body: 'Neema paid.' },
      trigger: { channelId: 'paidWork' },
    });
  });

  it('presents a remote message', async () => {
    await pushMessage();

    expect(notificationSystem.alertCount).toBe(1);
  });

  it('alerts once when the document and the remote message arrive together', async () => {
    await Promise.all([pushService.showMessage(MESSAGE, null), pushMessage()]);

    expect(notificationSystem.alertCount).toBe(1);
  });

  it('does not repeat a message that was pushed to the closed app', async () => {
    await pushService.register();
    notificationSystem.isInForeground = false;
    await pushMessage();

    launchService();
    await pushService.showMessage(MESSAGE, 'native-token');

    expect(notificationSystem.alertCount).toBe(1);
  });

  it('presents a message that was pushed to another device', async () => {
    await pushService.register();

    await pushService.showMessage(MESSAGE, 'other-token');

    expect(notificationSystem.alertCount).toBe(1);
  });

  it('does not repeat a message after a restart', async () => {
    await pushService.showMessage(MESSAGE, null);

    launchService();
    await pushService.showMessage(MESSAGE, null);

    expect(notificationSystem.alertCount).toBe(1);
  });

  it('presents a message although the storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await pushService.showMessage(MESSAGE, null);

    expect(notificationSystem.alertCount).toBe(1);
  });

  it('presents nothing that the handler refuses', async () => {
    pushService.onMessage(() => false);

    await pushService.showMessage(MESSAGE, null);
    await pushMessage({ ...MESSAGE, id: 'second' });

    expect(notificationSystem.alertCount).toBe(0);
  });

  it('keeps one tray entry for one thread', async () => {
    await pushService.showMessage(MESSAGE, null);

    await pushService.showMessage(
      { ...MESSAGE, id: 'second', type: 'threadMessage', title: 'New message' },
      null,
    );

    expect([...notificationSystem.presentedRequests.values()]).toMatchObject([
      { content: { title: 'New message' } },
    ]);
  });

  it('dismisses only the obsolete messages', async () => {
    await pushService.showMessage(MESSAGE, null);
    await pushService.showMessage({ ...MESSAGE, id: 'second', refId: 't2' }, null);

    await pushService.dismissMessages(({ refId }) => refId === 't1');

    expect([...notificationSystem.presentedRequests.keys()]).toEqual(['thread_t2']);
  });

  it('creates the call channel with the highest importance', async () => {
    await pushService.setChannelNames((channelId) => `Name of ${channelId}`);

    expect(notificationSystem.channels.get('calls')).toMatchObject({
      name: 'Name of calls',
      importance: AndroidImportance.MAX,
    });
  });
});

describe('onOpen', () => {
  it('reports a tap', async () => {
    const handler = jest.fn();
    pushService.onOpen(handler);
    await pushMessage();

    tapNotification(TAG);

    expect(handler.mock.calls).toEqual([[MESSAGE]]);
  });

  it('reports the tap that launched the app only to the first subscription', async () => {
    const handler = jest.fn();
    await pushMessage();
    tapNotification(TAG);

    pushService.onOpen(handler);
    pushService.onOpen(handler);

    expect(handler.mock.calls).toEqual([[MESSAGE]]);
  });

  it.each([{ type: 'advert' }, { refId: 't1/messages' }])('ignores a message with %j', async (fields) => {
    const handler = jest.fn();
    pushService.onOpen(handler);
    notificationSystem.isInForeground = false;
    await pushMessage({ ...MESSAGE, ...fields });

    tapNotification(TAG);

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('setReminders', () => {
  beforeEach(() => pushService.setReminders([REMINDER]));

  it('schedules a reminder at its time', () => {
    expect(notificationSystem.scheduledRequests.get('reminder_1').trigger).toEqual({
      type: 'date',
      date: REMINDER.dueAt,
      channelId: 'reminders',
    });
  });

  it('cancels a reminder that is no longer listed', async () => {
    await pushService.setReminders([]);

    expect(notificationSystem.scheduledRequests.size).toBe(0);
  });

  it('does not reschedule an unchanged reminder', async () => {
    await pushService.setReminders([REMINDER]);

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('replaces a reminder whose text has changed', async () => {
    await pushService.setReminders([{ ...REMINDER, message: { ...REMINDER.message, title: 'Jibu swali' } }]);

    expect(notificationSystem.scheduledRequests.get('reminder_1').content.title).toBe('Jibu swali');
  });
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
