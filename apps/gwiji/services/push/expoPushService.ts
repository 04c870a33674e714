import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NetworkMonitor } from '../networkMonitor';
import type { MessageHandler, NotificationPermission, OpenHandler, PushService } from '../pushService';
import { setChannelNames } from './channels';
import { claimDelivery } from './deliveredIds';
import { completePendingRevocation, getStoredToken, registerToken, revokeToken } from './deviceToken';
import { dismissMessages, parseMessage, presentMessage, setReminders } from './localNotifications';

/** From Android 12 on, an alarm is exact only with the "Alarms and reminders" access. */
const EXACT_ALARM_API_LEVEL = 31;

/** Android 13 reports `denied` before the first prompt too, so only `canAskAgain` tells the two apart. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** On Android a request pauses the activity even when it shows no prompt, and this runs at every launch. */
async function requestPermission(): Promise<NotificationPermission> {
  const permission = await getPermission();
  return permission === 'requestable'
    ? toPermission(await Notifications.requestPermissionsAsync())
    : permission;
}

/** The module asks this for remote and local notifications alike; `showMessage` has claimed the local ones. */
async function shouldDisplay(
  request: Notifications.NotificationRequest,
  handler: MessageHandler,
): Promise<boolean> {
  const { trigger } = request;
  const message = parseMessage(request);
  if (!message) return false;
  const isRemote = trigger !== null && 'type' in trigger && trigger.type === 'push';
  if (isRemote && !(await claimDelivery(message.id))) return false;
  return handler(message);
}

function subscribeToMessages(handler: MessageHandler): () => void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isDisplayed = await shouldDisplay(request, handler);
      return {
        shouldShowBanner: isDisplayed,
        shouldShowList: isDisplayed,
        shouldPlaySound: isDisplayed,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

function subscribeToOpens(handler: OpenHandler): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const message = parseMessage(notification.request);
    if (message) handler(message);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoPushService(networkMonitor: NetworkMonitor): PushService {
  // Keeps the call order: a channel exists before its first message, and no reminder follows `unregister`.
  const mutex = new Mutex();
  networkMonitor.subscribe((isOnline) => {
    if (isOnline) void completePendingRevocation();
  });

  return {
    requiresExactAlarmAccess: Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL,
    register: registerToken,
    async unregister() {
      await mutex.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      });
      await revokeToken();
    },
    getToken: getStoredToken,
    onMessage: subscribeToMessages,
    onOpen: subscribeToOpens,
    showMessage: (message, pushedToken) =>
      mutex.runExclusive(async () => {
        const isPushedToThisDevice = pushedToken !== null && pushedToken === (await getStoredToken());
        if (!isPushedToThisDevice && (await claimDelivery(message.id))) await presentMessage(message);
      }),
    dismissMessages: (isObsolete) => mutex.runExclusive(() => dismissMessages(isObsolete)),
    setReminders: (reminders) => mutex.runExclusive(() => setReminders(reminders)),
    setChannelNames: (getName) => mutex.runExclusive(() => setChannelNames(getName)),
    getPermission,
    requestPermission,
  };
}
