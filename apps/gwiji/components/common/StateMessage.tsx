import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER, type ColorName } from '../../constants/theme';
import { IconCircle } from './IconCircle';
import { ThemedButton } from './ThemedButton';
import type { IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  body: string;
  color?: ColorName;
  action?: { label: string; onPress(): unknown };
}

/** An empty or error state, centred in the space that its parent leaves. */
export function StateMessage({ icon, title, body, color = 'accentText', action }: StateMessageProps) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} color={color} size={80} />
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {body}
      </ThemedText>
      {action && <ThemedButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 32,
  },
  action: { minWidth: 160, marginTop: 4 },
});
