import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
}

/** A button by default, dimmed while pressed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
