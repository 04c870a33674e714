import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';

/** Keeps the hint or error under a focused input visible. */
const INPUT_CLEARANCE = 56;

export const contentStyles = StyleSheet.create({
  /** The content container of a screen's scroll view or list. */
  scrollable: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  /** A block between the header and the scrolling content. */
  fixed: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
});

/** Scrolling screen content. The focused input and the `footer` stay above the keyboard. */
export function ScrollContent({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - GUTTER > viewportHeight;

  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + INPUT_CLEARANCE}
        extraKeyboardSpace={-bottom}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
        contentContainerStyle={contentStyles.scrollable}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, isOverflowing && styles.dividedFooter]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  dividedFooter: { borderColor: colors.outline },
}));
