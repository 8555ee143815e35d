import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';

export const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: buildPaperTheme(MD3LightTheme, COLORS.light),
  dark: buildPaperTheme(MD3DarkTheme, COLORS.dark),
};

function buildPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.accent,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.background,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      errorContainer: colors.errorContainer,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
