import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/common/useTheme';

/** The rounded field beside the composer's main button. */
export function ComposerBar({
  alignItems,
  children,
}: PropsWithChildren<{ alignItems: 'center' | 'flex-end' }>) {
  const styles = useStyles();
  return <View style={[styles.bar, { alignItems }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceRaised,
  },
}));
