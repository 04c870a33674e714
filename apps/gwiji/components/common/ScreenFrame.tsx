import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { SessionContext } from '../../hooks/app/useSession';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { OfflineBar } from './OfflineBar';

/** The root of every screen: background, safe-area insets and the offline bar. */
export function ScreenFrame({ backdrop, children }: PropsWithChildren<{ backdrop?: ReactNode }>) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isSignedIn = useContext(SessionContext) !== null;
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: top,
          paddingBottom: isAboveTabBar ? 0 : bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {backdrop}
      {isSignedIn && !isOnline && <OfflineBar />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
