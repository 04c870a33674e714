import { DomainError, isErrorCode, type ErrorCode, type ErrorParameters } from '@gwiji/domain';

interface FirebaseFailure {
  code?: string;
  details?: { errorCode?: unknown; parameters?: ErrorParameters };
}

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  // The Functions SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
};

export function convertFirebaseError(error: unknown): DomainError {
  const { code = '', details } = error as FirebaseFailure;
  if (isErrorCode(details?.errorCode))
    return new DomainError(details.errorCode, String(error), details.parameters);
  return new DomainError(ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'internal', String(error));
}

export function throwDomainError(error: unknown): never {
  throw convertFirebaseError(error);
}
