import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { TimerScreen } from './screens/timer-screen';

export { TimerBar } from './components/timer-bar';
export { useLiveActivitySync } from './hooks/use-live-activity-sync';
export { useStartTimer } from './hooks/use-start-timer';

export const timerScreens = {
  Timer: { screen: TimerScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
