import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import type { Preferences } from '@/domain/preferences';

import { PAPER_THEMES } from './paper-themes';
import { ColorSchemeContext } from './theme-context';

interface ThemeProviderProps extends PropsWithChildren {
  appearance: Preferences['appearance'];
}

/** Sets the colours of its subtree. A screen that is always dark nests its own. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <ColorSchemeContext value={colorScheme}>
      <PaperThemeProvider theme={PAPER_THEMES[colorScheme]}>{children}</PaperThemeProvider>
    </ColorSchemeContext>
  );
}
