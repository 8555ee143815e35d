import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useColors, useColorScheme } from '@/providers/theme-context';

import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

// Only a screen with its own `linking` path can be opened by a link.
const LINKING = {
  enabled: true,
  prefixes: ['foxleaf://'],
  config: { initialRouteName: 'Tabs' },
  // Resets the stack. Pushed over a sheet route, the screen would cover dialogs and toasts on iOS.
  getActionFromState: (): undefined => undefined,
};

export function AppNavigation(): ReactNode {
  const { background, surface, text, border, primary } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background, card: surface, text, border, primary },
  };
  return <Navigation theme={theme} linking={LINKING} />;
}
