import { Portal } from 'react-native-paper';
import { usePresentedCall } from '../../hooks/calls/usePresentedCall';
import { CallOverlay } from './CallOverlay';

/** Shows a ringing or live call above the current screen and its open sheet, which keep their state. */
export function CallWatcher() {
  const presentedCall = usePresentedCall();
  if (!presentedCall) return null;
  return (
    <Portal key={presentedCall.callId}>
      <CallOverlay {...presentedCall} />
    </Portal>
  );
}
