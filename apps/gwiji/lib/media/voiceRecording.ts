import { DomainError, MAX_VOICE_SECONDS, SECOND_MS, WAVEFORM_BAR_COUNT } from '@gwiji/domain';
import {
  AudioQuality,
  IOSOutputFormat,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import type { FileTransfer } from '../../services/fileTransfer';
import type { PickedMedia } from './attachments';

const MIN_DURATION_MS = 700;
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

export async function startRecorder(recorder: AudioRecorder): Promise<void> {
  try {
    await setVoiceAudioMode('recording');
    // With options, iOS also starts a new file instead of reusing the last one.
    await recorder.prepareToRecordAsync(VOICE_RECORDING_OPTIONS);
    recorder.record();
  } catch (error) {
    // Android refuses to prepare a recorder again before it has been stopped.
    await Promise.allSettled([recorder.stop(), setVoiceAudioMode('playback')]);
    throw new DomainError('recordingFailed', `Starting the recorder failed: ${error}`);
  }
}

/** Stops `recorder` and returns the voice note. `digits` are the levels that were sampled while it ran. */
export async function stopRecorder(
  recorder: AudioRecorder,
  fileTransfer: FileTransfer,
  digits: number[],
): Promise<PickedMedia> {
  const { durationMillis } = recorder.getStatus();
  await recorder.stop().finally(() => setVoiceAudioMode('playback'));

  const { uri } = recorder;
  if (!uri || durationMillis < MIN_DURATION_MS || (await fileTransfer.getSizeBytes(uri)) === 0) {
    throw new DomainError('recordingEmpty', `Recording of ${durationMillis} ms at ${uri} has no content.`);
  }
  return {
    type: 'voice',
    uri,
    contentType: 'audio/mp4',
    durationSec: Math.min(MAX_VOICE_SECONDS, Math.round(durationMillis / SECOND_MS)),
    waveform: buildWaveform(digits),
  };
}
