import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useColors, useColorScheme } from '@/providers/theme-context';

import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

// Only a screen with its own `linking` path can be opened by a link.
const LINKING = { enabled: true, prefixes: ['foxleaf://'], config: { initialRouteName: 'Tabs' } };

export function AppNavigation(): ReactNode {
  const { background, surface, text, border, primary } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background, card: surface, text, border, primary },
  };
  return <Navigation theme={theme} linking={LINKING} />;
}
