import { useCallback, useSyncExternalStore } from 'react';

import { MS_PER_SECOND } from '@/domain/local-date';
import { calculateElapsedMs, type TimerState } from '@/domain/reading/timer';

// Sampling several times a second keeps interval drift from skipping a displayed second.
const SAMPLE_INTERVAL_MS = 250;

/** Returns the elapsed time, rounded down to a second, and re-renders when that changes. */
export function useElapsedMs(timer: TimerState): number {
  const subscribeToClock = useCallback(
    (onSample: () => void) => {
      const intervalId = timer.running ? setInterval(onSample, SAMPLE_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [timer.running],
  );
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(calculateElapsedMs(timer, new Date()) / MS_PER_SECOND) * MS_PER_SECOND,
  );
}
