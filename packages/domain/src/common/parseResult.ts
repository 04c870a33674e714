import { z } from 'zod';
import type { ErrorCode } from '../errors';

export type ParseResult<T> = { ok: true; value: T } | { ok: false; errorCode: ErrorCode };

/** Wraps `parseInput` in a schema whose issue message is the parser's error code. */
export function createInputSchema<T>(parseInput: (input: string) => ParseResult<T>) {
  return z.string().transform((input, context) => {
    const result = parseInput(input);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.errorCode });
    return z.NEVER;
  });
}
