import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { ThemedIcon, type IconName } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const LARGE_SIZE = 72;

const VARIANT_COLORS = {
  neutral: { fill: 'surfaceRaised', icon: 'textPrimary' },
  selected: { fill: 'textPrimary', icon: 'background' },
  accept: { fill: 'successFill', icon: 'onSuccessFill' },
  end: { fill: 'dangerFill', icon: 'onDangerFill' },
} satisfies Record<string, { fill: ColorName; icon: ColorName }>;

interface RoundCallButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANT_COLORS;
  /** A large button also shows its label. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function RoundCallButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isLarge = false,
  isDisabled = false,
  isLoading = false,
}: RoundCallButtonProps) {
  const colors = useColors();
  const { fill, icon: iconColor } = VARIANT_COLORS[variant];
  const size = isLarge ? LARGE_SIZE : CONTROL_HEIGHT;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors[fill] },
          isDisabled && !isLoading && styles.disabled,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <ThemedIcon name={icon} size={isLarge ? 34 : 25} color={iconColor} />
        )}
      </View>
      {isLarge && <ThemedText>{label}</ThemedText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 8 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
