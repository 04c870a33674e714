import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, type ColorName } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useColors } from '../../hooks/common/useTheme';
import { IconCircle } from '../common/IconCircle';
import { SurfaceCard } from '../common/SurfaceCard';
import type { IconName } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

interface CallCardProps extends PropsWithChildren {
  icon: IconName;
  color: ColorName;
  title: string;
  body: ReactNode;
}

/** An opaque card over the video. `children` are its actions. */
export function CallCard({ icon, color, title, body, children }: CallCardProps) {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <SurfaceCard style={[styles.card, { borderColor: colors[color] }]}>
      <View style={styles.row}>
        <IconCircle icon={icon} color={color} />
        <View style={styles.text}>
          <ThemedText role="alert" aria-live="polite" variant="bodyStrong">
            {title}
          </ThemedText>
          <ThemedText variant="detail" color="textSecondary">
            {body}
          </ThemedText>
        </View>
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flex: 1 },
});
