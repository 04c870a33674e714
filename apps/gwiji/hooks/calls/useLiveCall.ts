import type { LiveCall } from '@gwiji/domain';
import { useEffect } from 'react';
import { getRemainingSeconds, isEndingSoon, selectCallNotice } from '../../lib/calls/callNotices';
import { playHapticFeedback } from '../../lib/haptics';
import { useIsOnline } from '../app/useRuntime';
import { useCallHeartbeat, useHeartbeatState } from './useCallHeartbeat';
import { useCallMedia } from './useCallMedia';

/** Joins `call`, reports its media to the server and selects the notice to show. */
export function useLiveCall(call: LiveCall) {
  const heartbeat = useCallHeartbeat();
  const isOnline = useIsOnline();
  const media = useCallMedia(call);
  const { connectionState } = media.status;
  const notice = useHeartbeatState((state) =>
    selectCallNotice(call, { ...state, connectionState, isOnline }),
  );
  const isNearEnd = useHeartbeatState(({ serverNow }) => isEndingSoon(getRemainingSeconds(call, serverNow)));
  const isAtZero = useHeartbeatState(({ serverNow }) => getRemainingSeconds(call, serverNow) === 0);

  useEffect(() => heartbeat.setMediaConnected(connectionState === 'connected'), [heartbeat, connectionState]);
  // Only the server ends a call at zero; this heartbeat has it check its own clock.
  useEffect(() => {
    if (isAtZero) heartbeat.sendNow();
  }, [heartbeat, isAtZero]);
  useEffect(() => {
    if (isNearEnd) playHapticFeedback('tap');
  }, [isNearEnd]);

  return { media, notice };
}
