import { HEARTBEAT_INTERVAL_MS } from '@gwiji/domain';
import { useEffect } from 'react';
import { restartFirestoreStreams } from '../../lib/api/connection';
import { estimateServerNow } from '../../lib/clockOffset';
import { useIsOnline, usePreference, useServices } from '../app/useRuntime';
import { useUpcomingCalls } from './useCalls';

/** Each heartbeat changes a live call, and a ring lasts three times this long. */
const MAX_SILENCE_MS = 2 * HEARTBEAT_INTERVAL_MS;

/**
 * A dead stream raises no error and would hide a ring or a paid extension. From a call's start time until it
 * finishes, the streams therefore restart whenever the calls have not changed for MAX_SILENCE_MS.
 */
export function useCallStreamRecovery(): void {
  const { firestore } = useServices().firebase;
  const isOnline = useIsOnline();
  const [clockOffsetMs] = usePreference('clockOffsetMs');
  const calls = useUpcomingCalls().items;

  useEffect(() => {
    const earliestCall = calls?.[0];
    if (!earliestCall || !isOnline) return;
    const timer = setInterval(() => {
      if (earliestCall.scheduledAt <= estimateServerNow(clockOffsetMs)) restartFirestoreStreams(firestore);
    }, MAX_SILENCE_MS);
    return () => clearInterval(timer);
  }, [firestore, calls, isOnline, clockOffsetMs]);
}
