import type { z } from 'zod';
import { DomainError, isErrorCode } from './errors';

/** Returns the parsed `input`, or throws a DomainError that carries the error code of the first issue. */
export function parseOrThrow<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  const errorCode = isErrorCode(issue?.message) ? issue.message : 'invalidRequest';
  throw new DomainError(errorCode, `Validation failed at "${field}": ${issue?.message}.`, { field });
}
