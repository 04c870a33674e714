import { DefaultTheme, NavigationContainer, type InitialState, type Theme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { ModalLayerHost } from '../components/common/ModalLayer';
import { THEME_COLORS, type ThemeName } from '../constants/theme';
import { usePreference } from '../hooks/app/useRuntime';

function createNavigationTheme(themeName: ThemeName): Theme {
  const colors = THEME_COLORS[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.outline,
      notification: colors.accentFill,
    },
  };
}

/** Sheets render in the host here, so they cover the tab bar and can use the session and navigation. */
export function ThemedNavigationContainer({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>) {
  const [themeName] = usePreference('themeName');
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <ModalLayerHost>{children}</ModalLayerHost>
    </NavigationContainer>
  );
}
