/** Firestore path of the document that holds `messages`, `typing` and `readCursors`. */
export type ChatPath = `threads/${string}` | `groups/${string}`;

export type MediaType = 'voice' | 'photo' | 'clip' | 'file';

/** `file` and `announcement` exist only in groups. */
export type MessageType = 'text' | 'announcement' | MediaType;

export interface MediaDetails {
  contentType: string;
  sizeBytes: number;
  /** Voice notes and clips. */
  durationSec?: number;
  /** Voice notes: one digit per bar, from 0 (silent) to 9 (loud). */
  waveform?: string;
  /** Photos. */
  widthPx?: number;
  heightPx?: number;
  /** Files. */
  fileName?: string;
}

/** What the sender composes. */
export interface MessageContent extends Partial<MediaDetails> {
  type: MessageType;
  /** The text, or a caption, which may be empty. */
  body: string;
  /** Object path of the media, in the directory of the chat. */
  mediaUrl?: string;
  replyTo?: QuotedMessage;
}

export interface Message extends MessageContent {
  id: string;
  senderId: string;
  /** Set on a member's group message; it equals the `studentName` of the membership. */
  senderName?: string;
  sentAt: Date;
  /** The sender writes null. In a thread the server sets it from the recipient's read cursor. */
  deliveredAt: Date | null;
  /** The sender writes null. In a thread the server sets it from the recipient's read cursor. */
  readAt: Date | null;
  /** Set by the server when it removes the content. */
  deletedAt?: Date;
}

/** The fields that a reply copies from the message that it quotes. */
export type QuotedMessage = Pick<
  Message,
  'id' | 'senderId' | 'senderName' | 'type' | 'body' | 'durationSec' | 'fileName' | 'deletedAt'
>;

/** A message on one line, as list rows and quotes show it. */
export interface MessagePreview {
  senderId: string;
  senderName?: string;
  type: MessageType;
  text: string;
  durationSec?: number;
  isDeleted?: boolean;
}

/** One participant's progress through a chat, as `sentAt` values. Its id is the participant's uid. */
export interface ReadCursor {
  id: string;
  deliveredUpTo?: Date;
  readUpTo?: Date;
}

/** When a participant last typed. Its id is the participant's uid. */
export interface TypingStatus {
  id: string;
  typedAt: Date;
  /** Set by a group member, as on a message. */
  senderName?: string;
}

export interface SavedReply {
  id: string;
  expertId: string;
  body: string;
}
