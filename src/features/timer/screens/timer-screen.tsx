import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { SheetHost } from '@/components/ui/sheet-host';
import { ThemeProvider } from '@/providers/theme-provider';

import { TimerView } from '../components/timer-view';

/** Always dark. It has its own host so that its sheets are dark too. */
export function TimerScreen(): ReactNode {
  return (
    <ThemeProvider appearance="dark">
      <SheetHost>
        <Screen>
          <TimerView />
        </Screen>
      </SheetHost>
    </ThemeProvider>
  );
}
