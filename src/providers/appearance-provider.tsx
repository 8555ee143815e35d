import { NavigationBar } from 'expo-navigation-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Appearance } from 'react-native';

import { useLibrary } from './library-provider';
import { ThemeProvider } from './theme-provider';

/** Applies the reader's light, dark or system preference, to system dialogs and bars too. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useLibrary((state) => state.preferences.appearance);
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  return (
    <ThemeProvider appearance={appearance}>
      {/* React Native styles Android's navigation bar only when the activity is created. */}
      <NavigationBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
