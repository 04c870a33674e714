// A model of expo-notifications 57 on Android. Each comment names the source file whose behaviour it follows.

function createInitialState() {
  return {
    isInForeground: true,
    isOnline: true,
    /** Null models a build without google-services.json. */
    nativeToken: 'native-token',
    // NotificationPermissionsModule.kt: Android 13 before the first prompt.
    permission: { status: 'denied', granted: false, canAskAgain: true },
    channels: new Map(),
    presentedRequests: new Map(),
    scheduledRequests: new Map(),
    alertCount: 0,
    handler: null,
    lastResponse: null,
    responseListeners: new Set(),
  };
}

export const notificationSystem = createInitialState();

export function resetNotificationSystem() {
  Object.assign(notificationSystem, createInitialState());
}

// ExpoHandlingDelegate.kt: the handler decides in the foreground; in the background everything is presented.
async function receiveRequest(request) {
  const { isInForeground, handler, presentedRequests } = notificationSystem;
  if (isInForeground && !(await handler?.handleNotification({ request }))?.shouldShowList) return;
  // ExpoPresentationDelegate.kt: the identifier is the Android tag, so it replaces an earlier notification.
  presentedRequests.set(request.identifier, request);
  notificationSystem.alertCount += 1;
}

// FirebaseMessagingDelegate.kt and NotificationData.kt: the fields of an FCM data message.
export function receiveRemoteMessage({ tag, title, message, body, channelId }) {
  const content = { title, body: message, data: JSON.parse(body) };
  return receiveRequest({ identifier: tag, content, trigger: { type: 'push', channelId } });
}

export function tapNotification(identifier) {
  const response = { notification: { request: notificationSystem.presentedRequests.get(identifier) } };
  notificationSystem.presentedRequests.delete(identifier);
  notificationSystem.lastResponse = response;
  for (const listener of notificationSystem.responseListeners) listener(response);
}

export const notificationsModule = {
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),

  setNotificationHandler: (handler) => void (notificationSystem.handler = handler),
  setNotificationChannelAsync: async (channelId, channel) =>
    void notificationSystem.channels.set(channelId, channel),

  scheduleNotificationAsync: jest.fn(async (request) => {
    if (request.trigger.type === 'date')
      notificationSystem.scheduledRequests.set(request.identifier, request);
    else await receiveRequest({ ...request, trigger: { ...request.trigger, type: 'channel' } });
    return request.identifier;
  }),
  getAllScheduledNotificationsAsync: async () => [...notificationSystem.scheduledRequests.values()],
  cancelScheduledNotificationAsync: async (identifier) =>
    void notificationSystem.scheduledRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notificationSystem.scheduledRequests.clear(),

  getPresentedNotificationsAsync: async () =>
    [...notificationSystem.presentedRequests.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (identifier) =>
    void notificationSystem.presentedRequests.delete(identifier),
  dismissAllNotificationsAsync: async () => notificationSystem.presentedRequests.clear(),

  addNotificationResponseReceivedListener(listener) {
    notificationSystem.responseListeners.add(listener);
    return { remove: () => notificationSystem.responseListeners.delete(listener) };
  },
  getLastNotificationResponse: () => notificationSystem.lastResponse,
  clearLastNotificationResponse: () => void (notificationSystem.lastResponse = null),

  // PushTokenModule.kt: both calls reject when their Firebase Messaging task fails.
  async getDevicePushTokenAsync() {
    if (!notificationSystem.nativeToken) throw new Error('E_REGISTRATION_FAILED');
    return { type: 'android', data: notificationSystem.nativeToken };
  },
  async unregisterForNotificationsAsync() {
    if (!notificationSystem.isOnline) throw new Error('E_UNREGISTER_FOR_NOTIFICATIONS_FAILED');
    notificationSystem.nativeToken = 'replacement-token';
  },

  getPermissionsAsync: async () => notificationSystem.permission,
  requestPermissionsAsync: jest.fn(async () => {
    if (notificationSystem.permission.canAskAgain)
      notificationSystem.permission = { status: 'granted', granted: true, canAskAgain: true };
    return notificationSystem.permission;
  }),
};
