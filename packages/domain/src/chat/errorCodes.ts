export const CHAT_ERROR_CODES = [
  'messageEmpty',
  'messageTooLong',
  'messageRefused',
  'savedReplyLimitReached',
  'localStorageFailed',
] as const;
