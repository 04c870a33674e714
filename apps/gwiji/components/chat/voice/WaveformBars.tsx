import { WAVEFORM_BAR_COUNT } from '@gwiji/domain';
import { View } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/common/useTheme';
import { MAX_WAVEFORM_DIGIT } from '../../../lib/media/voiceRecording';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

/** Draws `waveform`, with the bars up to `playedFraction` highlighted. */
export function WaveformBars({ waveform, playedFraction }: { waveform: string; playedFraction: number }) {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {Array.from(waveform.padStart(WAVEFORM_BAR_COUNT, '0'), (digit, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < playedFraction * WAVEFORM_BAR_COUNT && styles.playedBar,
            {
              height:
                MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * Number(digit)) / MAX_WAVEFORM_DIGIT,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1.5,
    pointerEvents: 'none',
  },
  bar: {
    flex: 1,
    maxWidth: 3,
    borderRadius: RADIUS.pill,
    opacity: 0.6,
    backgroundColor: colors.textSecondary,
  },
  playedBar: { opacity: 1, backgroundColor: colors.accentText },
}));
