import { View } from 'react-native';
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

export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.container}>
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
              <ThemedText
                variant="detailStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </ThemedText>
              {badge && <CountBadge {...badge} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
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
  label: { flexShrink: 1, fontSize: 14 },
}));
