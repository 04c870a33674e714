import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ThemedText } from './ThemedText';

const MAX_SHOWN_COUNT = 99;

export interface BadgeCount {
  count: number;
  /** True when more items may exist than were counted. */
  isLowerBound?: boolean;
}

export function formatBadgeCount({ count, isLowerBound }: BadgeCount): string {
  return `${Math.min(count, MAX_SHOWN_COUNT)}${isLowerBound || count > MAX_SHOWN_COUNT ? '+' : ''}`;
}

export function CountBadge({ label, ...badgeCount }: BadgeCount & { label?: string }) {
  const styles = useStyles();
  if (badgeCount.count === 0) return null;
  return (
    <View style={styles.badge}>
      <ThemedText
        variant="captionStrong"
        color="onAccentFill"
        role={label ? 'img' : undefined}
        aria-label={label}
      >
        {formatBadgeCount(badgeCount)}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
}));
