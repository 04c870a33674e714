import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { ThemedIcon, type IconName } from './ThemedIcon';

export function TintedCircle({
  color,
  size,
  children,
}: PropsWithChildren<{ color: ColorName; size: number }>) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.circle, createTint(colors[color]), { width: size, height: size }]}>
      {children}
    </View>
  );
}

export function IconCircle({ icon, color, size = 40 }: { icon: IconName; color: ColorName; size?: number }) {
  return (
    <TintedCircle color={color} size={size}>
      <ThemedIcon name={icon} color={color} size={size / 2} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
