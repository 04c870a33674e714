import { useEffect, useState } from 'react';

/** Returns the device time and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
