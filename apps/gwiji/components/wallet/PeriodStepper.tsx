import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { type IconName, ThemedIcon } from '../common/ThemedIcon';
import { Touchable } from '../common/Touchable';

function StepButton({ icon, label, onPress }: { icon: IconName; label: string; onPress?(): void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, !onPress && styles.disabledButton]}
    >
      <ThemedIcon name={icon} size={24} color="textPrimary" />
    </Touchable>
  );
}

function listTexts(node: ReactNode): string[] {
  return Children.toArray(node).flatMap((child) =>
    isValidElement<PropsWithChildren>(child) ? listTexts(child.props.children) : String(child),
  );
}

/** Shows one day or month between two arrows. An arrow without a handler is disabled. */
export function PeriodStepper({
  onEarlier,
  onLater,
  children,
}: PropsWithChildren<{ onEarlier?(): void; onLater?(): void }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(listTexts(children).join(', '), { skipsInitialText: true });
  return (
    <View style={styles.stepper}>
      <StepButton icon="chevron-left" label={t('wallet.earlier')} onPress={onEarlier} />
      <View accessible aria-live="polite" style={styles.content}>
        {children}
      </View>
      <StepButton icon="chevron-right" label={t('wallet.later')} onPress={onLater} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1, justifyContent: 'center', paddingVertical: 6 },
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabledButton: { opacity: 0.3 },
}));
