import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { configureFonts, DefaultTheme, ThemeProvider, type MD3Theme } from 'react-native-paper';
import { FONT_FAMILIES, THEME_COLORS, type ThemeName } from '../../constants/theme';
import { usePreference } from '../../hooks/app/useRuntime';
import { ThemeNameContext } from '../../hooks/common/useTheme';

function createPaperTheme(themeName: ThemeName): MD3Theme {
  const colors = THEME_COLORS[themeName];
  return {
    // Paper's Babel plugin cannot resolve MD3DarkTheme, so importing it would bundle every component.
    ...DefaultTheme,
    dark: themeName === 'dark',
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentFill,
      onPrimary: colors.onAccentFill,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.outline,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.textPrimary,
      inverseOnSurface: colors.background,
      inversePrimary: colors.background,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

export function ThemeRoot({ children }: PropsWithChildren) {
  const [themeName] = usePreference('themeName');
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </ThemeNameContext>
  );
}
