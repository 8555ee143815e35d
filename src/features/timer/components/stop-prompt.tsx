import { type ReactNode, useState } from 'react';

import {
  calculateElapsedMinutes,
  requiresConfirmation,
  type TimerState,
} from '@/domain/reading/timer';
import { getTimerStartDate } from '@/domain/reading/timer-session';
import { SessionSheet } from '@/features/progress';
import { useBook } from '@/hooks/use-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibraryStore } from '@/providers/library-provider';
import { restoreTimer, saveTimerSession } from '@/store/actions/timer-actions';

import { DurationConfirmation } from './duration-confirmation';

interface StopPromptProps {
  /** Must be paused. */
  timer: TimerState;
  /** Closes the prompt and keeps the timer. */
  onDismiss: () => void;
}

/** Asks for the end page. After more than 12 hours, it first asks to confirm the minutes. */
export function StopPrompt({ timer, onDismiss }: StopPromptProps): ReactNode {
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const book = useBook(timer.bookId);
  const now = new Date();
  const elapsedMinutes = calculateElapsedMinutes(timer, now);
  const [minutes, setMinutes] = useState(requiresConfirmation(timer, now) ? null : elapsedMinutes);
  if (book === undefined) return null;

  if (minutes === null) {
    return (
      <DurationConfirmation
        elapsedMinutes={elapsedMinutes}
        onConfirm={setMinutes}
        onClose={onDismiss}
      />
    );
  }
  return (
    <SessionSheet
      title={book.format === 'audio' ? 'Save your listening' : 'Where did you stop?'}
      book={book}
      initialDate={getTimerStartDate(timer)}
      initialMinutes={minutes}
      saveEntry={(entry) => saveTimerSession(store, timer, entry)}
      onClose={onDismiss}
      onComplete={() => navigation.goBack()}
      onUndone={() => restoreTimer(store, timer)}
    />
  );
}
