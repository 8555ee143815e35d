import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { pauseTimer } from '@/domain/reading/timer';

import { StopPrompt } from './stop-prompt';
import { TimerContent } from './timer-content';
import { TimerFooter } from './timer-footer';
import { type ActiveTimer, useActiveTimer } from '../hooks/use-active-timer';
import { useDiscardTimer } from '../hooks/use-discard-timer';
import { useTimerControls } from '../hooks/use-timer-controls';

/** Renders nothing once the timer is discarded, while its screen is still closing. */
export function TimerView(): ReactNode {
  const activeTimer = useActiveTimer();
  const { pauseActiveTimer } = useTimerControls();
  const requestDiscard = useDiscardTimer();
  // Saving clears the stored timer. This copy keeps the prompt open for the offer to finish.
  const [stoppedTimer, setStoppedTimer] = useState<ActiveTimer | null>(null);
  const shownTimer = activeTimer ?? stoppedTimer;
  if (shownTimer === null) return null;

  const { timer, book } = shownTimer;

  function stopTimer(): void {
    if (pauseActiveTimer()) setStoppedTimer({ timer: pauseTimer(timer, new Date()), book });
  }

  return (
    <>
      <ScreenHeader
        title={book.format === 'audio' ? 'Listening' : 'Reading'}
        backKind="minimize"
        actions={<IconButton icon="trash-outline" label="Discard timer" onPress={requestDiscard} />}
      />
      <TimerContent timer={timer} book={book} />
      <TimerFooter isRunning={timer.running} onStop={stopTimer} />
      {stoppedTimer && (
        <StopPrompt timer={stoppedTimer.timer} onDismiss={() => setStoppedTimer(null)} />
      )}
    </>
  );
}
