import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { logFailure } from './errors';

const FEEDBACK_PLAYERS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHapticFeedback(kind: keyof typeof FEEDBACK_PLAYERS): void {
  FEEDBACK_PLAYERS[kind]().catch(logFailure('Haptic feedback'));
}
