export const AUTH_ERROR_CODES = [
  'contactRequired',
  'emailInvalid',
  'phoneInvalid',
  'phoneNotTanzanian',
  'codeInvalid',
  'codeIncorrect',
  'codeExpired',
  'codeDeliveryFailed',
  'contactLocked',
  'resendTooSoon',
  'sendLimitReached',
] as const;
