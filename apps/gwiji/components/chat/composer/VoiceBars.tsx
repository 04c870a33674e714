import { WAVEFORM_BAR_COUNT } from '@gwiji/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recording } from '../../../hooks/chat/useVoiceRecorder';
import { useStoredFileUri } from '../../../hooks/media/useStoredFileUri';
import { useVoicePlayback } from '../../../hooks/media/useVoicePlayback';
import type { Attachment } from '../../../lib/media/attachments';
import { formatMediaDuration } from '../../../lib/media/formatting';
import { IconAction } from '../../common/IconAction';
import { ThemedIcon } from '../../common/ThemedIcon';
import { ThemedText } from '../../common/ThemedText';
import { PlayButton } from '../voice/PlayButton';
import { SeekBar } from '../voice/SeekBar';
import { WaveformBars } from '../voice/WaveformBars';
import { ComposerBar } from './ComposerBar';

interface VoiceBarProps {
  onDiscard(): unknown;
}

export function RecordingBar({
  recording,
  onStop,
  onDiscard,
}: VoiceBarProps & { recording: Recording; onStop(): unknown }) {
  const { t } = useTranslation();
  // A screen that locks would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ComposerBar alignItems="center">
      <IconAction icon="trash-can-outline" label={t('chat.voice.discard')} onPress={onDiscard} />
      <ThemedIcon name="circle" size={10} color="danger" label={t('chat.voice.recording')} />
      <ThemedText variant="amount" style={styles.elapsedTime}>
        {formatMediaDuration(recording.durationSec)}
      </ThemedText>
      <View style={styles.level}>
        <WaveformBars waveform={recording.digits.slice(-WAVEFORM_BAR_COUNT).join('')} playedFraction={1} />
      </View>
      <IconAction icon="stop-circle-outline" color="danger" label={t('chat.voice.stop')} onPress={onStop} />
    </ComposerBar>
  );
}

/** Plays a finished recording before it is sent. */
export function VoiceDraftBar({ attachment, onDiscard }: VoiceBarProps & { attachment: Attachment }) {
  const { t } = useTranslation();
  const { isPlaying, positionSec, togglePlayback, seekTo } = useVoicePlayback(
    useStoredFileUri(attachment.filePath),
  );
  const { waveform = '', durationSec = 1 } = attachment.details;

  return (
    <ComposerBar alignItems="center">
      <IconAction icon="trash-can-outline" label={t('chat.voice.discard')} onPress={onDiscard} />
      <View style={styles.player}>
        <PlayButton isPlaying={isPlaying} onPress={togglePlayback} />
        <SeekBar
          waveform={waveform}
          positionSec={positionSec ?? 0}
          durationSec={durationSec}
          onSeek={seekTo}
        />
        <ThemedText variant="amount">{formatMediaDuration(positionSec ?? durationSec)}</ThemedText>
      </View>
    </ComposerBar>
  );
}

const styles = StyleSheet.create({
  elapsedTime: { marginLeft: 5, marginRight: 10 },
  level: { flex: 1 },
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 16 },
});
