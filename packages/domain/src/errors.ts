import { ACCOUNT_ERROR_CODES } from './accounts/errorCodes';
import { AUTH_ERROR_CODES } from './auth/errorCodes';
import { AVAILABILITY_ERROR_CODES } from './availability/errorCodes';
import { CALL_ERROR_CODES } from './calls/errorCodes';
import { CHAT_ERROR_CODES } from './chat/errorCodes';
import { COMMON_ERROR_CODES } from './common/errorCodes';
import { GROUP_ERROR_CODES } from './groups/errorCodes';
import { MEDIA_ERROR_CODES } from './media/errorCodes';
import { PAYMENT_ERROR_CODES } from './payments/errorCodes';
import { PROFILE_ERROR_CODES } from './profiles/errorCodes';
import { THREAD_ERROR_CODES } from './threads/errorCodes';
import { WALLET_ERROR_CODES } from './wallet/errorCodes';

const ERROR_CODES = [
  ...AUTH_ERROR_CODES,
  ...AVAILABILITY_ERROR_CODES,
  ...CHAT_ERROR_CODES,
  ...COMMON_ERROR_CODES,
  ...MEDIA_ERROR_CODES,
  ...PAYMENT_ERROR_CODES,
  ...PROFILE_ERROR_CODES,
  ...THREAD_ERROR_CODES,
  ...ACCOUNT_ERROR_CODES,
  ...CALL_ERROR_CODES,
  ...GROUP_ERROR_CODES,
  ...WALLET_ERROR_CODES,
] as const;

/** Identifies a refusal for clients to translate. Schemas use these codes as their issue messages. */
export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values that a client interpolates into the translated message, such as `retryAfterSeconds`. */
export type ErrorParameters = Record<string, string | number>;

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some((errorCode) => errorCode === value);
}

/** An expected refusal. `message` is for developers; users see the translation of `errorCode`. */
export class DomainError extends Error {
  readonly errorCode: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(errorCode: ErrorCode, message: string, parameters: ErrorParameters = {}) {
    super(message);
    this.name = 'DomainError';
    this.errorCode = errorCode;
    this.parameters = parameters;
  }
}
