import { WAVEFORM_BAR_COUNT } from '@gwiji/domain';
import { AudioQuality, IOSOutputFormat, setAudioModeAsync, type RecordingOptions } from 'expo-audio';

const SILENCE_DECIBELS = -50;
export const MAX_WAVEFORM_DIGIT = 9;

/** Mono AAC at 180 KB a minute. The library's low-quality preset would record AMR on Android. */
export const VOICE_RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  numberOfChannels: 1,
  sampleRate: 22_050,
  bitRate: 24_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: { mimeType: 'audio/mp4' },
};

/** Converts a meter reading in dBFS to a waveform digit. */
export function convertToWaveformDigit(decibels = SILENCE_DECIBELS): number {
  const fraction = Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
  return Math.round(fraction * MAX_WAVEFORM_DIGIT);
}

/** Resamples the digits of a whole recording to `WAVEFORM_BAR_COUNT` bars, each the mean of its interval. */
export function buildWaveform(digits: number[]): string {
  if (digits.length === 0) return '';
  const digitsPerBar = digits.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const interval = digits.slice(
      Math.floor(barIndex * digitsPerBar),
      Math.ceil((barIndex + 1) * digitsPerBar),
    );
    return Math.round(interval.reduce((sum, digit) => sum + digit, 0) / interval.length);
  }).join('');
}

/** iOS plays through the earpiece for as long as recording is allowed. */
export function setVoiceAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
