import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createTint, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel,
}: ChoiceChipProps) {
  const styles = useStyles();
  const isButton = role === 'button';
  const unselectedColor = isButton ? 'textPrimary' : 'textSecondary';
  const color = isSelected ? 'accentText' : unselectedColor;
  const shownIcon = isSelected ? 'check' : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isButton ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {shownIcon && <ThemedIcon name={shownIcon} size={16} color={color} />}
        <ThemedText variant="detailStrong" color={color} style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 13,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChip: createTint(colors.accentText),
  label: { flexShrink: 1 },
}));
