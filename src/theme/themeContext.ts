import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useActiveColorScheme()];
}

/** Builds the style sheet once per colour scheme and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(buildStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}
