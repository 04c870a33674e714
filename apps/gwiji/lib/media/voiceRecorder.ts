import { DomainError, MAX_VOICE_SECONDS, SECOND_MS } from '@gwiji/domain';
import type { AudioRecorder, RecorderState } from 'expo-audio';
import { acquireAudioSession, releaseAudioSession } from '../../services/audioSession';
import type { FileTransfer } from '../../services/fileTransfer';
import type { PickedMedia } from './attachments';
import { assertFreeSpace } from './diskSpace';
import { buildWaveform, setVoiceAudioMode, VOICE_RECORDING_OPTIONS } from './voiceRecording';

const MIN_DURATION_MS = 700;

async function leaveRecordingMode(): Promise<void> {
  await setVoiceAudioMode('playback').finally(() => releaseAudioSession('recording'));
}

/** Records every voice note of the session, so a recording can be finished after its composer has unmounted. */
export class VoiceRecorder {
  private nativeRecorder: AudioRecorder | null = null;

  constructor(private readonly fileTransfer: FileTransfer) {}

  /** expo-audio creates a recorder only in a hook. */
  setNativeRecorder(nativeRecorder: AudioRecorder): void {
    this.nativeRecorder = nativeRecorder;
  }

  getStatus(): RecorderState {
    return this.getNativeRecorder().getStatus();
  }

  async startRecording(): Promise<void> {
    const recorder = this.getNativeRecorder();
    await assertFreeSpace(this.fileTransfer);
    acquireAudioSession('recording');
    try {
      await setVoiceAudioMode('recording');
      // With options, iOS also starts a new file instead of reusing the last one.
      await recorder.prepareToRecordAsync(VOICE_RECORDING_OPTIONS);
      recorder.record();
    } catch (error) {
      // Android refuses to prepare a recorder again before it has been stopped.
      await Promise.allSettled([recorder.stop(), leaveRecordingMode()]);
      throw new DomainError('recordingFailed', `Starting the recorder failed: ${error}`);
    }
  }

  /** Returns the voice note. `digits` are the levels that were sampled while it was recorded. */
  async stopRecording(digits: number[]): Promise<PickedMedia> {
    const recorder = this.getNativeRecorder();
    const { durationMillis } = recorder.getStatus();
    await recorder.stop().finally(leaveRecordingMode);

    const { uri } = recorder;
    if (!uri || durationMillis < MIN_DURATION_MS || (await this.fileTransfer.getSizeBytes(uri)) === 0) {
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

  private getNativeRecorder(): AudioRecorder {
    if (!this.nativeRecorder) throw new Error('setNativeRecorder has not been called.');
    return this.nativeRecorder;
  }
}
