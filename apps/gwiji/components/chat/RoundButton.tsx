import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/common/useTheme';
import { ThemedIcon, type IconName } from '../common/ThemedIcon';
import { Touchable } from '../common/Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  size?: number;
  /** Looks disabled but takes a press, which explains why. */
  isMuted?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  size = MIN_TOUCH_SIZE,
  isMuted,
  isDisabled,
  isLoading,
}: RoundButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isAccented = !isMuted && !isDisabled;
  const color = isAccented ? 'onAccentFill' : 'textSecondary';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={(MIN_TOUCH_SIZE - size) / 2}
      onPress={onPress}
      style={[styles.button, isAccented && styles.accentedButton, { width: size, height: size }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <ThemedIcon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  accentedButton: { backgroundColor: colors.accentFill },
}));
