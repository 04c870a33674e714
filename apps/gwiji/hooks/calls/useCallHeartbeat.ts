import { createContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { callFunction } from '../../lib/api/callables';
import { CallHeartbeat, type HeartbeatState } from '../../lib/calls/callHeartbeat';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';
import { useRequiredContext } from '../common/useRequiredContext';

export const CallHeartbeatContext = createContext<CallHeartbeat | null>(null);

export function useCallHeartbeat(): CallHeartbeat {
  return useRequiredContext(CallHeartbeatContext, 'CallHeartbeatContext');
}

/** The state changes several times a second, and the caller re-renders only when its selection does. */
export function useHeartbeatState<T extends string | number | boolean | null>(
  selectValue: (state: HeartbeatState) => T,
): T {
  return useStore(useCallHeartbeat().store, selectValue);
}

/** Creates the heartbeat of one call and sends it while `isEnabled`. */
export function useStartedHeartbeat(callId: string, isEnabled: boolean) {
  const { firebase } = useSession();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const [heartbeat] = useState(
    () =>
      new CallHeartbeat((isMediaConnected) =>
        callFunction(firebase, 'recordHeartbeat', { callId, isMediaConnected }),
      ),
  );
  const phase = useStore(heartbeat.store, (state) => state.phase);
  const isSending = isEnabled && phase === 'running';

  // Restarting on a reconnect or a return to the app sends a heartbeat at once.
  useEffect(
    () => (isSending ? heartbeat.startSending() : undefined),
    [heartbeat, isSending, isOnline, isAppActive],
  );
  return { heartbeat, phase };
}
