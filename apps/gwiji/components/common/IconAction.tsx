import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName } from '../../constants/theme';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: ColorName;
}

export function IconAction({ icon, label, onPress, color }: IconActionProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <ThemedIcon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
