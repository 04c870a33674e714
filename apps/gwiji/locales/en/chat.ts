import { formatInteger, MAX_MESSAGE_LENGTH } from '@gwiji/domain';

export const chat = {
  send: 'Send',
  retry: 'Retry',
  noMessages: 'No messages yet',
  ownPreview: 'You: {{text}}',
  delivery: {
    queued: 'Waiting to send',
    failed: 'Not sent',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
  },
  deleteUnsent: {
    title: 'Delete this message?',
    body: 'It was never sent, and you cannot get it back.',
    confirm: 'Delete message',
  },
  errors: {
    messageEmpty: 'Write a message first.',
    messageTooLong: `A message can have up to ${formatInteger(MAX_MESSAGE_LENGTH)} characters. Send it in parts.`,
    messageRefused: 'Not sent: this chat ended before the message arrived.',
    localStorageFailed: 'Your phone could not save this. Free some space and try again.',
  },
};
