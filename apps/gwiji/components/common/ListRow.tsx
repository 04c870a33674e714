import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, MIN_TOUCH_SIZE, type ColorName, type TextVariant } from '../../constants/theme';
import { ThemedText } from './ThemedText';

interface ListRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
}

/** The layout of a row in a card or sheet. Wrap it in a Touchable to make it pressable. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  titleVariant = 'bodyStrong',
  titleColor,
}: ListRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <ThemedText variant={titleVariant} color={titleColor} numberOfLines={3}>
          {title}
        </ThemedText>
        {detail ? (
          <ThemedText variant="detail" color="textSecondary">
            {detail}
          </ThemedText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 11,
  },
  text: { flex: 1 },
});
