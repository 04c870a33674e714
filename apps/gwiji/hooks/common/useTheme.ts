import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEME_COLORS, type ThemeColors, type ThemeName } from '../../constants/theme';

export const ThemeNameContext = createContext<ThemeName>('dark');

export function useColors(): ThemeColors {
  return THEME_COLORS[useContext(ThemeNameContext)];
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(buildStyles(THEME_COLORS.dark)),
    light: StyleSheet.create(buildStyles(THEME_COLORS.light)),
  };
  return function useStyles() {
    return stylesByTheme[useContext(ThemeNameContext)];
  };
}
