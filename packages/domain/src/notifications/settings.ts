export const NOTIFICATION_PREFERENCES = [
  'questions',
  'bookings',
  'incomingCalls',
  'threadMessages',
  'joinRequests',
  'newMembers',
  'groupMessages',
  'callReminders',
  'deadlineReminders',
  'withdrawals',
  'verification',
  'contactFallback',
] as const;
export type NotificationPreference = (typeof NOTIFICATION_PREFERENCES)[number];

export const MAX_PUSH_TOKEN_LENGTH = 4_096;

export type PushPlatform = 'android' | 'ios';

/** The fields of `Expert` that control notifications. Their owner writes them. */
export interface NotificationSettings {
  /** The FCM or APNs token of the device on which the expert last opened the app. */
  pushToken: string | null;
  pushPlatform: PushPlatform | null;
  disabledNotifications: NotificationPreference[];
}

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  pushToken: null,
  pushPlatform: null,
  disabledNotifications: [],
};

export function isPreferenceEnabled(
  { disabledNotifications }: Pick<NotificationSettings, 'disabledNotifications'>,
  preference: NotificationPreference,
): boolean {
  return !disabledNotifications.includes(preference);
}
