import type { ExpertNotification, NotificationType } from '@gwiji/domain';
import { defineCollection } from '../runtime/collections';
import type { NotificationText, NotificationTexts } from './texts';

export const getNotificationCollection = defineCollection<ExpertNotification>('notifications');

/** One write to a document that still exists. */
export interface DocumentChange<T> {
  /** Undefined when the write created the document. */
  before: T | undefined;
  after: T;
  committedAt: Date;
}

/** Something that an expert should be told about. */
export interface NotificationEvent {
  type: NotificationType;
  /** Unique among the events of `type`, and the same on each delivery of the trigger. */
  key: string;
  expertId: string;
  refId: string;
  occurredAt: Date;
  formatText(texts: NotificationTexts): NotificationText;
}
