import { StyleSheet, View } from 'react-native';
import { createTint, RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export function TintedPill({ label, color, icon }: { label: string; color: ColorName; icon?: IconName }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, createTint(colors[color])]}>
      {icon && <ThemedIcon name={icon} color={color} size={14} />}
      <ThemedText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
