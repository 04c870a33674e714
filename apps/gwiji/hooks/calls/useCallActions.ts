import type { RespondToExtensionRequest } from '@gwiji/domain';
import { callFunction } from '../../lib/api/callables';
import { playHapticFeedback } from '../../lib/haptics';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useCallHeartbeat } from './useCallHeartbeat';

export function useCancelCall(callId: string) {
  const { firebase } = useSession();
  return useAsyncAction(async () => {
    await callFunction(firebase, 'rejectCall', { callId });
    playHapticFeedback('success');
  });
}

export function useEndCall(callId: string) {
  const { firebase } = useSession();
  const heartbeat = useCallHeartbeat();
  return useAsyncAction(async () =>
    heartbeat.applyStatus(await callFunction(firebase, 'endCall', { callId })),
  );
}

export function useExtensionResponse(request: RespondToExtensionRequest) {
  const { firebase } = useSession();
  return useAsyncAction(async () => {
    await callFunction(firebase, 'respondToExtension', request);
    playHapticFeedback('success');
  });
}
