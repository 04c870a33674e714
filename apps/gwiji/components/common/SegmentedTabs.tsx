import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { CountBadge, type BadgeCount } from './CountBadge';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  tabs: { value: Value; label: string; badge?: BadgeCount }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** One row of tabs, which scrolls when a large font scale makes it wider than the screen. */
export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ value, label, badge }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.tab}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <ThemedText variant="detailStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {label}
              </ThemedText>
              {badge && <CountBadge {...badge} />}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, paddingHorizontal: 4 },
  tab: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
    borderRadius: RADIUS.input,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
