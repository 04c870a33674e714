import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, GAP, RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface TintedBannerProps extends PropsWithChildren {
  icon: IconName;
  color: ColorName;
  title?: string;
  onPress?(): void;
}

/** `children` is text. */
export function TintedBanner({ icon, color, title, onPress, children }: TintedBannerProps) {
  const colors = useColors();
  const banner = (
    <View style={[styles.banner, createTint(colors[color])]}>
      <ThemedIcon name={icon} color={color} size={20} />
      <View style={styles.text}>
        {title ? <ThemedText variant="bodyStrong">{title}</ThemedText> : null}
        <ThemedText variant="detail" color={title ? 'textSecondary' : 'textPrimary'}>
          {children}
        </ThemedText>
      </View>
      {onPress && <ThemedIcon name="chevron-right" size={20} />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
