/** Firestore path of the document that holds `messages` and `readCursors`. */
export type ChatPath = `threads/${string}`;

export type MessageType = 'text';

export interface Message {
  id: string;
  senderId: string;
  type: MessageType;
  body: string;
  sentAt: Date;
  /** The sender writes null; the server sets it from the recipient's read cursor. */
  deliveredAt: Date | null;
  /** The sender writes null; the server sets it from the recipient's read cursor. */
  readAt: Date | null;
}

/** The newest message of a chat, as list rows show it. */
export interface MessagePreview {
  senderId: string;
  type: MessageType;
  text: string;
}

/** One participant's progress through a chat, as `sentAt` values. Its id is the participant's uid. */
export interface ReadCursor {
  id: string;
  deliveredUpTo?: Date;
  readUpTo?: Date;
}
