import { type ReactNode, useState } from 'react';
import { Portal } from 'react-native-paper';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { pauseTimer } from '@/domain/reading/timer';
import { ThemeProvider } from '@/providers/theme-provider';

import { StopPrompt } from '../components/stop-prompt';
import { TimerContent } from '../components/timer-content';
import { TimerFooter } from '../components/timer-footer';
import { type ActiveTimer, useActiveTimer } from '../hooks/use-active-timer';
import { useDiscardTimer } from '../hooks/use-discard-timer';
import { useTimerControls } from '../hooks/use-timer-controls';

export function TimerScreen(): ReactNode {
  const activeTimer = useActiveTimer();
  const { pauseActiveTimer } = useTimerControls();
  const requestDiscard = useDiscardTimer();
  // Saving clears the stored timer. This copy keeps the prompt open for the offer to finish.
  const [stoppedTimer, setStoppedTimer] = useState<ActiveTimer | null>(null);
  const shownTimer = activeTimer ?? stoppedTimer;

  function stopTimer({ timer, book }: ActiveTimer): void {
    if (pauseActiveTimer()) setStoppedTimer({ timer: pauseTimer(timer, new Date()), book });
  }

  // The nested portal host renders the prompt's sheet inside the dark theme.
  return (
    <ThemeProvider appearance="dark">
      <Portal.Host>
        <Screen>
          <ScreenHeader
            title={shownTimer?.book.format === 'audio' ? 'Listening' : 'Reading'}
            backKind="minimize"
            actions={
              shownTimer && (
                <IconButton icon="trash-outline" label="Discard timer" onPress={requestDiscard} />
              )
            }
          />
          {shownTimer && (
            <>
              <TimerContent {...shownTimer} />
              <TimerFooter
                isRunning={shownTimer.timer.running}
                onStop={() => stopTimer(shownTimer)}
              />
            </>
          )}
          {stoppedTimer && (
            <StopPrompt timer={stoppedTimer.timer} onDismiss={() => setStoppedTimer(null)} />
          )}
        </Screen>
      </Portal.Host>
    </ThemeProvider>
  );
}
