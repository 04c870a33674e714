export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Returns the exponential delay before the retry with zero-based `retryIndex`. */
export function calculateBackoffMs(
  retryIndex: number,
  { initialDelayMs, maxDelayMs }: BackoffPolicy,
): number {
  return Math.min(initialDelayMs * 2 ** retryIndex, maxDelayMs);
}
