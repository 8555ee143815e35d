import { pauseTimer, resumeTimer } from '@/domain/reading/timer';
import { useLibraryStore } from '@/providers/library-provider';
import { updateTimer } from '@/store/actions/timer-actions';
import { attemptWrite } from '@/store/attempt-write';

/** Each function returns whether its write succeeded. */
interface TimerControls {
  pauseActiveTimer: () => boolean;
  resumeActiveTimer: () => boolean;
}

export function useTimerControls(): TimerControls {
  const store = useLibraryStore();
  return {
    pauseActiveTimer: () => attemptWrite(() => updateTimer(store, pauseTimer)),
    resumeActiveTimer: () => attemptWrite(() => updateTimer(store, resumeTimer)),
  };
}
