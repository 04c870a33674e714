import type {
  MessageHandler,
  NotificationPermission,
  OpenHandler,
  PushService,
  Reminder,
} from '@gwiji/app/services/pushService';
import { getNotificationTag, type PushMessage } from '@gwiji/domain';
import type { PushEvent } from '../pushEvents';

/** An in-memory system tray and scheduler. `emitEvent` plays a remote message or a tap. */
export class FakePushService implements PushService {
  readonly requiresExactAlarmAccess = true;
  permission: NotificationPermission = 'requestable';
  token: string | null = null;
  displayedMessages: PushMessage[] = [];
  reminders: Reminder[] = [];
  private readonly deliveredIds = new Set<string>();
  private messageHandler: MessageHandler | null = null;
  private openHandler: OpenHandler | null = null;
  private launchMessage: PushMessage | null = null;

  emitEvent({ kind, message }: PushEvent): void {
    if (kind === 'message') return void this.showMessage(message);
    void this.dismissMessages(({ id }) => id === message.id);
    if (this.openHandler) this.openHandler(message);
    else this.launchMessage = message;
  }

  async register() {
    this.token ??= `dev-token-${Math.random().toString(36).slice(2)}`;
    return { pushToken: this.token, pushPlatform: 'android' as const };
  }

  async unregister() {
    this.token = null;
    this.displayedMessages = [];
    this.reminders = [];
  }

  async getToken() {
    return this.token;
  }

  onMessage(handler: MessageHandler) {
    this.messageHandler = handler;
    return () => void (this.messageHandler = null);
  }

  onOpen(handler: OpenHandler) {
    this.openHandler = handler;
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return () => void (this.openHandler = null);
  }

  async showMessage(message: PushMessage) {
    if (this.deliveredIds.has(message.id)) return;
    this.deliveredIds.add(message.id);
    if (this.messageHandler?.(message) === false) return;
    void this.dismissMessages((displayed) => getNotificationTag(displayed) === getNotificationTag(message));
    this.displayedMessages.push(message);
  }

  async dismissMessages(isObsolete: (message: PushMessage) => boolean) {
    this.displayedMessages = this.displayedMessages.filter((message) => !isObsolete(message));
  }

  async setReminders(reminders: Reminder[]) {
    this.reminders = reminders;
  }

  async setChannelNames() {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'requestable') this.permission = 'granted';
    return this.permission;
  }
}
