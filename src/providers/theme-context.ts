import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useColorScheme()];
}

/** Builds a style sheet once per colour scheme, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useColorScheme()];
  };
}
