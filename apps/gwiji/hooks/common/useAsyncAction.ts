import type { DomainError } from '@gwiji/domain';
import { useRef, useState } from 'react';
import { toDomainError } from '../../lib/errors';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Resolves to whether the operation succeeded. A call during a run does nothing. */
  runAction(...args: Arguments): Promise<boolean>;
  isRunning: boolean;
  error: DomainError | null;
  clearError(): void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // State updates only at the next render, which is too late to stop a double tap.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<DomainError | null>(null);

  async function runAction(...args: Arguments): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await operation(...args);
      return true;
    } catch (thrownError) {
      setError(toDomainError(thrownError));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
