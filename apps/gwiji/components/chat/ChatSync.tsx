import { usePickerRecovery } from '../../hooks/chat/useMediaPicker';
import { useThreadDelivery } from '../../hooks/chat/useThreadDelivery';
import { useNativeRecorder } from '../../hooks/chat/useVoiceRecorder';

/** Runs the chat work that belongs to no screen. */
export function ChatSync() {
  useThreadDelivery();
  usePickerRecovery();
  useNativeRecorder();
  return null;
}
