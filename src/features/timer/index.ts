import type { ScreenConfigs } from '@/types/navigation';

export const timerScreens = {} satisfies ScreenConfigs;

export function TimerBar(): null {
  return null;
}

export function useLiveActivitySync(): void {}
