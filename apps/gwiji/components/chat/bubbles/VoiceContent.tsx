import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createTint, MIN_TOUCH_SIZE, RADIUS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/common/useTheme';
import { useMessageMedia } from '../../../hooks/media/useMessageMedia';
import { useVoicePlayback } from '../../../hooks/media/useVoicePlayback';
import { formatMediaDuration } from '../../../lib/media/formatting';
import { ThemedText } from '../../common/ThemedText';
import { Touchable } from '../../common/Touchable';
import { PLAY_BUTTON_SIZE, PlayButton } from '../voice/PlayButton';
import { SeekBar } from '../voice/SeekBar';
import type { BubbleContentProps } from './bubbleContent';
import { MediaBadge } from './MediaBadge';
import { MediaControl } from './MediaControl';
import { MediaFooter } from './MediaFooter';

export function VoiceContent(props: BubbleContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const media = useMessageMedia(props.row);
  const { isPlaying, hasFailed, positionSec, rate, togglePlayback, seekTo, selectNextRate } =
    useVoicePlayback(media.uri);
  const { waveform = '', durationSec = 1 } = props.row.content;
  const duration = formatMediaDuration(durationSec);

  return (
    <>
      <View style={styles.controls}>
        {media.uri && !media.transfer ? (
          <PlayButton isPlaying={isPlaying} onPress={togglePlayback} />
        ) : (
          <MediaControl
            media={media}
            openLabel={t('chat.voice.play')}
            onOpen={togglePlayback}
            onLongPress={props.onLongPress}
            style={styles.touchTarget}
          >
            <MediaBadge media={media} readyIcon="play" size={PLAY_BUTTON_SIZE} />
          </MediaControl>
        )}
        <SeekBar
          waveform={waveform}
          positionSec={positionSec ?? 0}
          durationSec={durationSec}
          onSeek={seekTo}
        />
        <Touchable
          aria-label={t('chat.voice.speed', { rate: `${rate}×` })}
          onPress={selectNextRate}
          onLongPress={props.onLongPress}
          style={styles.touchTarget}
        >
          <ThemedText variant="captionStrong" align="center" style={styles.rate}>
            {rate}×
          </ThemedText>
        </Touchable>
      </View>
      <MediaFooter
        {...props}
        detail={positionSec === null ? duration : `${formatMediaDuration(positionSec)} / ${duration}`}
        error={hasFailed ? 'playbackFailed' : media.downloadError}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 8 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rate: {
    minWidth: 44,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
    backgroundColor: createTint(colors.textPrimary).backgroundColor,
  },
}));
