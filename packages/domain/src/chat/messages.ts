import { z } from 'zod';
import { createTextSchema, SECOND_MS, truncateText } from '../common';
import type { Message, MessagePreview, QuotedMessage } from './documents';

export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_SAVED_REPLY_COUNT = 50;

/** Unread counts stop at this value, which bounds the cost of counting. */
export const MAX_UNREAD_COUNT = 100;

/** A typing status is ignored once it is this old. */
export const TYPING_TIMEOUT_MS = 5 * SECOND_MS;

const MAX_PREVIEW_LENGTH = 120;

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH, {
  empty: 'messageEmpty',
  tooLong: 'messageTooLong',
});

export const captionSchema = z
  .string()
  .trim()
  .refine((text) => text.length <= MAX_MESSAGE_LENGTH, 'messageTooLong');

// Firestore rejects `undefined`, so the two functions below leave out each field that is not set.

export function createMessagePreview(message: QuotedMessage): MessagePreview {
  const { senderId, senderName, type, body, fileName, durationSec, deletedAt } = message;
  const preview = { senderId, type, ...(senderName && { senderName }) };
  if (deletedAt) return { ...preview, text: '', isDeleted: true };
  const text = truncateText(body || (fileName ?? ''), MAX_PREVIEW_LENGTH);
  return { ...preview, text, ...(durationSec && { durationSec }) };
}

export function createQuote(message: Message): QuotedMessage {
  const { id, senderId, senderName, type, body, fileName, durationSec } = message;
  return {
    id,
    senderId,
    type,
    body,
    ...(senderName && { senderName }),
    ...(fileName && { fileName }),
    ...(durationSec && { durationSec }),
  };
}
