import { useEffect } from 'react';

import { calculateElapsedMs } from '@/domain/reading/timer';
import { useProGate } from '@/features/pro';
import { reportError } from '@/lib/report-error';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

import { useActiveTimer } from './use-active-timer';

/** Mirrors the timer on the lock screen. It creates no data, so it counts as a Pro view. */
export function useLiveActivitySync(): void {
  const { liveActivity } = useServices();
  const { canViewPro } = useProGate();
  const activeTimer = useActiveTimer();
  const timer = canViewPro ? activeTimer?.timer : undefined;
  const title = activeTimer?.book.title;

  useEffect(() => {
    const request =
      timer === undefined || title === undefined
        ? liveActivity.endTimer()
        : liveActivity.showTimer(title, calculateElapsedMs(timer, new Date()), timer.running);
    request.catch((error: unknown) => {
      reportError(error);
      showErrorToast("The lock screen didn't update", {
        message: 'The timer in Foxleaf is still right.',
      });
    });
  }, [liveActivity, timer, title]);
}
