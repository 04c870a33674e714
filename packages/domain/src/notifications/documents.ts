import type { PushMessage } from './messages';

/** How long a new question or booking may lack `receivedAt` before the SMS or e-mail is sent. */
export const FALLBACK_DELAY_MINUTES = 2;
export const MAX_FALLBACKS_PER_DAY = 10;

export interface ExpertNotification extends PushMessage {
  createdAt: Date;
  /** The app does not show the notification after this, and the TTL policy deletes it. */
  expiresAt: Date;
  /** The app's acknowledgement. */
  receivedAt: Date | null;
  /** The token for which the push route accepted the message. */
  pushedToken: string | null;
  /** The text of the SMS or e-mail; null for a type that has none. */
  fallbackText: string | null;
  /** When `fallbackText` is due; null once it has been sent or skipped. */
  fallbackAt: Date | null;
}
