import type { ChatPath, Message } from '@gwiji/domain';
import type { ComponentType } from 'react';

export interface OwnMessageStatusProps {
  chatPath: ChatPath;
  message: Message;
  isNewestOwn: boolean;
}

/** What every row of a chat shares. */
export interface ChatOptions {
  chatPath: ChatPath;
  /** The author of a quoted message that has no `senderName`. */
  counterpartName?: string;
  showsSenderNames?: boolean;
  /** Set when the chat has ended, so that nothing offers to write in it. */
  isReadOnly?: boolean;
  /** Replaces the ticks of a sent message and is drawn before its time. Define it at module level. */
  OwnMessageStatus?: ComponentType<OwnMessageStatusProps>;
}
