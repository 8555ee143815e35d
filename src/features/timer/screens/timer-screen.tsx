import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { Screen } from '@/components/ui/screen';
import { ThemeProvider } from '@/providers/theme-provider';

import { TimerView } from '../components/timer-view';

/** Always dark. It has its own hosts so that its dialogs and sheets are dark too. */
export function TimerScreen(): ReactNode {
  return (
    <ThemeProvider appearance="dark">
      <ConfirmationHost>
        <Portal.Host>
          <Screen>
            <TimerView />
          </Screen>
        </Portal.Host>
      </ConfirmationHost>
    </ThemeProvider>
  );
}
