import type { ChannelId, PushMessage, PushPlatform } from '@gwiji/domain';

/** The app can show the system prompt while `requestable`; only the system settings lift `blocked`. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface PushRegistration {
  pushToken: string;
  pushPlatform: PushPlatform;
}

export interface Reminder {
  dueAt: Date;
  /** Its `id` changes with `dueAt`. */
  message: PushMessage;
}

/** Returns whether the system should display `message`. */
export type MessageHandler = (message: PushMessage) => boolean;
export type OpenHandler = (message: PushMessage) => void;

/** The notifications of the operating system. `onMessage` and `onOpen` return a function that unsubscribes. */
export interface PushService {
  /** Resolves to null when the build or the device provides no native token. */
  register(): Promise<PushRegistration | null>;
  /** Removes every reminder and displayed message now, and revokes the token once the device is online. */
  unregister(): Promise<void>;
  /** Returns the token of the last `register`, without a network request. */
  getToken(): Promise<string | null>;

  /** Handles the messages that arrive in the foreground. The system displays the others by itself. */
  onMessage(handler: MessageHandler): () => void;
  /** Handles each tapped message once, including the one that launched the app. */
  onOpen(handler: OpenHandler): () => void;

  /** Delivers a stored notification, unless this device gets it as a remote message too. */
  showMessage(message: PushMessage, pushedToken: string | null): Promise<void>;
  dismissMessages(isObsolete: (message: PushMessage) => boolean): Promise<void>;
  /** Schedules `reminders` and cancels every other one. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Creates or renames the Android channels. */
  setChannelNames(getName: (channelId: ChannelId) => string): Promise<void>;

  /** Whether reminders are punctual only with an access that the system settings grant. */
  readonly requiresExactAlarmAccess: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
