import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { ListRow } from './ListRow';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  title: string;
  onPress(): unknown;
  value?: string;
  detail?: string;
  color?: ColorName;
}

export function MenuRow({ icon, title, onPress, value, detail, color }: MenuRowProps) {
  return (
    <Touchable onPress={onPress}>
      <ListRow
        title={title}
        titleVariant="body"
        titleColor={color}
        detail={detail}
        leading={<ThemedIcon name={icon} color={color} />}
        trailing={
          <View style={styles.trailing}>
            {value ? (
              <ThemedText variant="detail" color="textSecondary" align="right" style={styles.value}>
                {value}
              </ThemedText>
            ) : null}
            <ThemedIcon name="chevron-right" size={20} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flexShrink: 1 },
});
