import AsyncStorage from '@react-native-async-storage/async-storage';
import { AndroidImportance, scheduleNotificationAsync } from 'expo-notifications';
import {
  notificationSystem,
  receiveRemoteMessage,
  resetNotificationSystem,
  tapNotification,
} from '../../../../test/jest/notificationsModule';
import { MESSAGE, REMINDER } from '../../../../test/jest/pushMessages';
import { createExpoPushService } from './expoPushService';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../../../test/jest/notificationsModule').notificationsModule,
);

const TAG = 'thread_t1';

let pushService;

function launchService() {
  pushService = createExpoPushService({ subscribe() {} });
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
