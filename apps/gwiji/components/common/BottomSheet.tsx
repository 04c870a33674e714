import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, RADIUS } from '../../constants/theme';
import { useBackButton } from '../../hooks/common/useBackButton';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { IconAction } from './IconAction';
import { ModalLayer } from './ModalLayer';
import { ThemedText } from './ThemedText';

// Reanimated skips entering animations under the system's reduce-motion setting.
const ENTER_DURATION_MS = 160;

export interface SheetProps {
  onDismiss(): void;
}

/**
 * A modal sheet that is open while it is mounted. The portal renders `children` one update late and outside
 * the screen's context providers, so a text input's state belongs in a component inside the sheet.
 */
export function BottomSheet({
  title,
  onDismiss,
  children,
}: PropsWithChildren<SheetProps & { title: string }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  // A tapped notification can open another screen while the sheet is open.
  const isFocused = useIsFocused();
  useBackButton(isFocused, onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    // The keyboard shortens the sheet, whose input and actions are at its end.
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <ModalLayer isVisible={isFocused}>
      <Animated.View
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={[styles.dismissArea, { minHeight: top + GUTTER }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          entering={FadeInDown.duration(ENTER_DURATION_MS)}
          style={[styles.sheet, { paddingBottom: bottom }]}
        >
          <View style={styles.header}>
            <ThemedText role="heading" variant="title" style={styles.title}>
              {title}
            </ThemedText>
            <IconAction icon="close" label={t('common.dismiss')} onPress={onDismiss} />
          </View>
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingTop: 10,
    paddingBottom: 2,
  },
  title: { flex: 1, paddingVertical: 6 },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
}));
