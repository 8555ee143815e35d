import type { ReactNode } from 'react';

import { ThemeProvider } from '@/providers/theme-provider';

import { TimerBarContent } from './timer-bar-content';
import { useActiveTimer } from '../hooks/use-active-timer';

/** The minimised timer, below the content of every tab. It is dark, like the Timer screen. */
export function TimerBar(): ReactNode {
  const activeTimer = useActiveTimer();
  if (activeTimer === null) return null;
  return (
    <ThemeProvider appearance="dark">
      <TimerBarContent {...activeTimer} />
    </ThemeProvider>
  );
}
