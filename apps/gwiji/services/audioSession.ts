import { setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

type AudioSessionOwner = 'playback' | 'recording' | 'ringtone';

/** iOS has one audio session for the whole app, and deactivating it silences every owner. */
const owners = new Set<AudioSessionOwner>();

/** Keeps the session active until `owner` releases it. The native modules activate it themselves. */
export function acquireAudioSession(owner: AudioSessionOwner): void {
  owners.add(owner);
}

/** Deactivates the iOS session after its last owner, which lets other apps resume their music. */
export function releaseAudioSession(owner: AudioSessionOwner): void {
  const wasLastOwner = owners.delete(owner) && owners.size === 0;
  // On Android expo-audio returns the audio focus itself, and this call would disable all later playback.
  if (wasLastOwner && Platform.OS === 'ios') {
    setIsAudioActiveAsync(false).catch((error: unknown) =>
      console.warn('Deactivating the audio session failed.', error),
    );
  }
}
