import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ToastHost } from '@/components/ui/toast-host';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { AppNavigation } from '@/navigation/app-navigation';
import { AppearanceProvider } from '@/providers/appearance-provider';
import { LibraryProvider } from '@/providers/library-provider';
import { QueryProvider } from '@/providers/query-provider';
import { ServicesContext } from '@/providers/services-context';
import { ThemeProvider } from '@/providers/theme-provider';
import type { Services } from '@/services/services';

export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAppFonts();
  // The splash screen stays until the first view is rendered.
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider appearance="system">
              <ErrorBoundary>
                <LibraryApp />
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The part of the app that needs the stored library, whose loading can throw. */
function LibraryApp(): ReactNode {
  return (
    <LibraryProvider>
      <AppearanceProvider>
        <QueryProvider>
          <ConfirmationHost>
            <AppNavigation />
          </ConfirmationHost>
          <ToastHost />
        </QueryProvider>
      </AppearanceProvider>
    </LibraryProvider>
  );
}
