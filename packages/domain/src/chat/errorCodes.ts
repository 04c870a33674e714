export const CHAT_ERROR_CODES = [
  'messageEmpty',
  'messageTooLong',
  'messageRefused',
  'localStorageFailed',
] as const;
