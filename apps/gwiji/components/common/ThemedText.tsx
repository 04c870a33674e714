import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: ThemedTextProps) {
  const colors = useColors();
  return (
    <Text
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
