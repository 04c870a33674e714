import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { JoinOptions } from '../callMedia';

/**
 * Keeps a call running while another app is in front. Without it Android mutes the microphone and stops the
 * timers that send heartbeats; iOS uses the audio background mode instead. Android ends the process if the
 * service names a type whose permission is missing.
 */
export async function startCallForegroundService(
  { title, body }: JoinOptions['notification'],
  hasCamera: boolean,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  // The task has no work of its own and lasts until `stopCallForegroundService`.
  await BackgroundService.start(() => new Promise(() => undefined), {
    taskName: 'call',
    taskTitle: title,
    taskDesc: body,
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: hasCamera ? ['microphone', 'camera'] : ['microphone'],
  });
}

export async function stopCallForegroundService(): Promise<void> {
  if (Platform.OS === 'android') await BackgroundService.stop();
}
