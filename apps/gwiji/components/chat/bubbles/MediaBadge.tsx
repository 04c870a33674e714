import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createTint, RADIUS } from '../../../constants/theme';
import { useColors } from '../../../hooks/common/useTheme';
import type { MessageMedia } from '../../../hooks/media/useMessageMedia';
import { ThemedIcon, type IconName } from '../../common/ThemedIcon';

const RING_WIDTH = 3;
/** Shows that a transfer has started before its first byte has moved. */
const MIN_RING_FRACTION = 0.06;

function ProgressRing({ progress, size }: { progress: number; size: number }) {
  const { accentText } = useColors();
  const radius = (size - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <View style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={createTint(accentText).borderColor} />
        <Circle
          {...circle}
          stroke={accentText}
          strokeLinecap="round"
          strokeDasharray={[circumference * Math.max(progress, MIN_RING_FRACTION), circumference]}
        />
      </Svg>
    </View>
  );
}

function getPendingIcon({ transfer, downloadError }: MessageMedia): IconName {
  if (transfer) return 'close';
  return downloadError ? 'refresh' : 'arrow-down';
}

/** The round icon of a MediaControl. */
export function MediaBadge({
  media,
  readyIcon,
  size,
}: {
  media: MessageMedia;
  readyIcon: IconName;
  size: number;
}) {
  const colors = useColors();
  const isReady = media.uri !== null && !media.transfer;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors[isReady ? 'accentFill' : 'surface'] },
      ]}
    >
      {media.transfer && <ProgressRing progress={media.transfer.progress} size={size} />}
      <ThemedIcon
        name={isReady ? readyIcon : getPendingIcon(media)}
        color={isReady ? 'onAccentFill' : 'accentText'}
        size={size * 0.54}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
