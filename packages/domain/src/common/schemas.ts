import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { normalizeInput } from './text';

export interface IntegerRange {
  min: number;
  max: number;
}

/** Excludes `/`, so an id cannot address another Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/);

/** Client-generated idempotency key of a request that moves money. */
export const requestIdSchema = z.string().regex(/^[A-Za-z0-9-]{8,64}$/);

export function createRangeSchema({ min, max }: IntegerRange, errorCode: ErrorCode) {
  return z.int(errorCode).min(min, errorCode).max(max, errorCode);
}

/**
 * Accepts trimmed text that has a visible character and at most `maxLength` UTF-16 units, which is how the
 * Firestore rules measure text. Zod's `max` counts code points.
 */
export function createTextSchema(maxLength: number, errorCodes: { empty: ErrorCode; tooLong: ErrorCode }) {
  return z
    .string(errorCodes.empty)
    .trim()
    .refine((text) => text.length <= maxLength, errorCodes.tooLong)
    .refine((text) => normalizeInput(text) !== '', errorCodes.empty);
}

export const emptyRequestSchema = z.object({});
export type EmptyRequest = z.output<typeof emptyRequestSchema>;
