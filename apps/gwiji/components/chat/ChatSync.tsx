import { usePickerRecovery } from '../../hooks/chat/useMediaPicker';
import { useThreadDelivery } from '../../hooks/chat/useThreadDelivery';

/** Runs the chat work that belongs to no screen. */
export function ChatSync() {
  useThreadDelivery();
  usePickerRecovery();
  return null;
}
