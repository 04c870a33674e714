import { addMilliseconds } from '@gwiji/domain';
import { useEffect, useMemo, useState } from 'react';
import { usePreference } from '../app/useRuntime';

/** Returns the device time and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** Like `useCurrentTime`, corrected for a wrong device clock. Use it beside times that the server wrote. */
export function useServerTime(intervalMs: number): Date {
  const deviceNow = useCurrentTime(intervalMs);
  const [clockOffsetMs] = usePreference('clockOffsetMs');
  return useMemo(() => addMilliseconds(deviceNow, clockOffsetMs), [deviceNow, clockOffsetMs]);
}
