import { MAX_VOICE_SECONDS, SECOND_MS, type ChatPath } from '@gwiji/domain';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { attachMedia } from '../../lib/chat/draftActions';
import { convertToWaveformDigit, VOICE_RECORDING_OPTIONS } from '../../lib/media/voiceRecording';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';
import { useIsScreenVisible } from '../common/useModalLayers';

const METER_INTERVAL_MS = 100;

export interface Recording {
  durationSec: number;
  /** The level of each meter interval so far, as waveform digits. */
  digits: number[];
}

/** Supplies the session's VoiceRecorder with a native recorder while the caller is mounted. */
export function useNativeRecorder(): void {
  const { voiceRecorder } = useSession();
  const nativeRecorder = useAudioRecorder(VOICE_RECORDING_OPTIONS);
  useEffect(() => voiceRecorder.setNativeRecorder(nativeRecorder), [voiceRecorder, nativeRecorder]);
}

/**
 * Records a voice note into the draft of `chatPath`. At the limit, and when the chat leaves the screen,
 * the recording is finished through `runOperation` and kept.
 */
export function useVoiceRecorder(
  chatPath: ChatPath,
  runOperation: (operation: () => Promise<void>) => unknown,
) {
  const session = useSession();
  const { voiceRecorder, voicePlayer } = session;
  const isScreenVisible = useIsScreenVisible();
  const isAppActive = useIsAppActive();
  const isMountedRef = useRef(false);
  const [recording, setRecording] = useState<Recording | null>(null);
  const isRecording = recording !== null;
  const mustFinish =
    isRecording && (recording.durationSec >= MAX_VOICE_SECONDS || !isScreenVisible || !isAppActive);

  async function startRecording(): Promise<void> {
    voicePlayer.stopPlayback();
    await voiceRecorder.startRecording();
    // The chat may have closed while the recorder was starting.
    if (isMountedRef.current) setRecording({ durationSec: 0, digits: [] });
    else await finishRecording();
  }

  async function finishRecording(): Promise<void> {
    try {
      await attachMedia(session, chatPath, await voiceRecorder.stopRecording(recording?.digits ?? []));
    } finally {
      setRecording(null);
    }
  }

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      const status = voiceRecorder.getStatus();
      if (!status.isRecording) return;
      const durationSec = status.durationMillis / SECOND_MS;
      const digit = convertToWaveformDigit(status.metering);
      setRecording((current) => current && { durationSec, digits: [...current.digits, digit] });
    }, METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording, voiceRecorder]);

  const keepRecording = useEffectEvent(() => {
    if (isRecording) runOperation(finishRecording);
  });
  useEffect(() => {
    if (mustFinish) keepRecording();
  }, [mustFinish]);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      keepRecording();
    };
  }, []);

  return { recording, startRecording, finishRecording };
}
