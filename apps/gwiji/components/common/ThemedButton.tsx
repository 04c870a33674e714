import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, GUTTER, RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { label: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { label: 'onAccentFill', fill: 'accentFill' },
  secondary: { label: 'textPrimary', border: 'outline' },
  danger: { label: 'onDangerFill', fill: 'dangerFill' },
  text: { label: 'accentText' },
};

interface ThemedButtonProps {
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ThemedButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ThemedButtonProps) {
  const colors = useColors();
  const { fill, border, label: enabledLabelColor } = VARIANT_COLORS[variant];
  const labelColor = isDisabled ? 'textSecondary' : enabledLabelColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[isDisabled ? 'surfaceRaised' : fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <ThemedIcon name={icon} size={20} color={labelColor} />
      )}
      <ThemedText variant="subtitle" color={labelColor} align="center" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
