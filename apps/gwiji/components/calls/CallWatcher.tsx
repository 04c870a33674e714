import { useCallStreamRecovery } from '../../hooks/calls/useCallStreamRecovery';
import { usePresentedCall } from '../../hooks/calls/usePresentedCall';
import { ModalLayer } from '../common/ModalLayer';
import { CallOverlay } from './CallOverlay';

/** Shows a ringing or live call above the current screen and its open sheet, which keep their state. */
export function CallWatcher() {
  useCallStreamRecovery();
  const presentedCall = usePresentedCall();
  if (!presentedCall) return null;
  return (
    <ModalLayer key={presentedCall.callId} isFullScreen>
      <CallOverlay {...presentedCall} />
    </ModalLayer>
  );
}
