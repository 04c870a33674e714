import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface ThemedIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Set for an icon that carries meaning on its own; any other icon is hidden from screen readers. */
  label?: string;
}

export function ThemedIcon({ name, size = 22, color = 'textSecondary', label }: ThemedIconProps) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
