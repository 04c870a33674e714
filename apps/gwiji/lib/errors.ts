import { DomainError } from '@gwiji/domain';

/** Returns `error` as a DomainError that a screen can translate. An unexpected error is also logged. */
export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  console.warn('Unexpected error.', error);
  return new DomainError('internal', String(error));
}

/** Returns a rejection handler for background work that the user cannot act on. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed.`, error);
}
