import { createTextSchema, truncateText } from '../common';
import type { Message, MessagePreview } from './documents';

export const MAX_MESSAGE_LENGTH = 4_000;

/** Unread counts stop at this value, which bounds the cost of counting. */
export const MAX_UNREAD_COUNT = 100;

const MAX_PREVIEW_LENGTH = 120;

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH, {
  empty: 'messageEmpty',
  tooLong: 'messageTooLong',
});

export function createMessagePreview({ senderId, type, body }: Message): MessagePreview {
  return { senderId, type, text: truncateText(body, MAX_PREVIEW_LENGTH) };
}
