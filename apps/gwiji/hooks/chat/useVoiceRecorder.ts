import { MAX_VOICE_SECONDS, SECOND_MS, type ChatPath } from '@gwiji/domain';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { attachMedia } from '../../lib/chat/draftActions';
import { assertFreeSpace } from '../../lib/media/diskSpace';
import {
  convertToWaveformDigit,
  startRecorder,
  stopRecorder,
  VOICE_RECORDING_OPTIONS,
} from '../../lib/media/voiceRecording';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';

const METER_INTERVAL_MS = 100;

export interface Recording {
  durationSec: number;
  /** The level of each meter interval so far, as waveform digits. */
  digits: number[];
}

/**
 * Records a voice note into the draft of `chatPath`. At the limit, and when the chat leaves the screen,
 * the recording is finished through `runOperation` and kept.
 */
export function useVoiceRecorder(
  chatPath: ChatPath,
  runOperation: (operation: () => Promise<void>) => Promise<unknown>,
) {
  const session = useSession();
  const { fileTransfer } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const recorder = useAudioRecorder(VOICE_RECORDING_OPTIONS);
  const [recording, setRecording] = useState<Recording | null>(null);
  const isRecording = recording !== null;
  const mustFinish =
    isRecording && (recording.durationSec >= MAX_VOICE_SECONDS || !isFocused || !isAppActive);

  async function startRecording(): Promise<void> {
    await assertFreeSpace(fileTransfer);
    session.voicePlayer.stopPlayback();
    await startRecorder(recorder);
    setRecording({ durationSec: 0, digits: [] });
  }

  async function finishRecording(): Promise<void> {
    try {
      await attachMedia(
        session,
        chatPath,
        await stopRecorder(recorder, fileTransfer, recording?.digits ?? []),
      );
    } finally {
      setRecording(null);
    }
  }

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      const status = recorder.getStatus();
      if (!status.isRecording) return;
      const digit = convertToWaveformDigit(status.metering);
      setRecording(
        (current) =>
          current && { durationSec: status.durationMillis / SECOND_MS, digits: [...current.digits, digit] },
      );
    }, METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording, recorder]);

  const keepRecording = useEffectEvent(() => runOperation(finishRecording));
  useEffect(() => {
    if (mustFinish) void keepRecording();
  }, [mustFinish]);

  usePreventRemove(
    isRecording,
    ({ data }) => void runOperation(finishRecording).then(() => navigation.dispatch(data.action)),
  );

  return { recording, startRecording, finishRecording };
}
