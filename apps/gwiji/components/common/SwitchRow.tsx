import { ActivityIndicator, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/common/useTheme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchState {
  isOn: boolean;
  isDisabled?: boolean;
  isSaving?: boolean;
}

/** The picture of a switch. Its pressable parent carries the `switch` role. */
export function SwitchIndicator({ isOn, isDisabled, isSaving }: SwitchState) {
  const styles = useStyles();
  const thumbColor = useColors()[isOn ? 'onAccentFill' : 'textSecondary'];
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      {isSaving ? (
        <ActivityIndicator aria-hidden color={thumbColor} style={styles.thumb} />
      ) : (
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      )}
    </View>
  );
}

interface SwitchRowProps extends SwitchState {
  title: string;
  detail?: string;
  onChange(isOn: boolean): unknown;
}

export function SwitchRow({ title, detail, isOn, onChange, isDisabled, isSaving }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      aria-busy={isSaving}
      disabled={isDisabled || isSaving}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={title}
        detail={detail}
        trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} isSaving={isSaving} />}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, height: 28, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.5 },
}));
