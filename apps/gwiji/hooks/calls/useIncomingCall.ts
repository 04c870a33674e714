import { useEffect, useState } from 'react';
import { callFunction } from '../../lib/api/callables';
import { startStallTimer } from '../../lib/api/connection';
import { playHapticFeedback } from '../../lib/haptics';
import { useServices } from '../app/useRuntime';
import { useAsyncAction } from '../common/useAsyncAction';
import { usePermissionPrompt } from '../common/usePermissionPrompt';
import { useCallHeartbeat } from './useCallHeartbeat';

/** Rings until the expert answers. `onAccept` runs before the request, whose answer may be lost. */
export function useIncomingCall(callId: string, onAccept: () => void) {
  const { firebase, callMedia } = useServices();
  const heartbeat = useCallHeartbeat();
  const permissionPrompt = usePermissionPrompt();
  const [isAccepted, setIsAccepted] = useState(false);

  const accepting = useAsyncAction(async () => {
    // Billing starts at acceptCall, so the system prompts come first.
    const { ensurePermission } = permissionPrompt;
    if (!(await ensurePermission('microphone')) || !(await ensurePermission('camera'))) return;
    onAccept();
    heartbeat.applyStatus(await callFunction(firebase, 'acceptCall', { callId }));
    setIsAccepted(true);
    playHapticFeedback('success');
  });
  const rejecting = useAsyncAction(async () =>
    heartbeat.applyStatus(await callFunction(firebase, 'rejectCall', { callId })),
  );

  const isAnswered = accepting.isRunning || rejecting.isRunning || isAccepted;
  useEffect(() => (isAnswered ? undefined : callMedia.startRinging()), [callMedia, isAnswered]);
  // The caller unmounts when the listener reports the live call.
  useEffect(() => (isAccepted ? startStallTimer(firebase.firestore) : undefined), [firebase, isAccepted]);

  return { accepting, rejecting, isAnswered, permissionPrompt };
}
