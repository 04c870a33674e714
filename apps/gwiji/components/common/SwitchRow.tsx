import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/** The picture of a switch. Its pressable parent carries the `switch` role. */
export function SwitchIndicator({ isOn, isDisabled = false }: { isOn: boolean; isDisabled?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
  isDisabled?: boolean;
}

export function SwitchRow({ title, detail, isOn, onChange, isDisabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={title}
        detail={detail}
        trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, height: 28, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAccentFill },
  disabled: { opacity: 0.5 },
}));
