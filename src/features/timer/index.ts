import type { ScreenConfigs } from '@/types/navigation';

export { useStartTimer } from './hooks/use-start-timer';

export const timerScreens = {} satisfies ScreenConfigs;

export function TimerBar(): null {
  return null;
}

export function useLiveActivitySync(): void {}
