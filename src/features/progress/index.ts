import { SHEET_SCREEN_OPTIONS, TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { CelebrationScreen } from './screens/celebration-screen';
import { FinishBookScreen } from './screens/finish-book-screen';
import { LogProgressScreen } from './screens/log-progress-screen';

export { CelebrationHero } from './components/celebration-hero';
export { EntryRow } from './components/entry-row';
export { NumberForm } from './components/number-form';
export { SessionRow } from './components/session-row';
export { SessionSheet } from './components/session-sheet';
export { useFinishBook } from './hooks/use-finish-book';

export const progressScreens = {
  Celebration: { screen: CelebrationScreen, options: TASK_SCREEN_OPTIONS },
  FinishBook: { screen: FinishBookScreen, options: SHEET_SCREEN_OPTIONS },
  LogProgress: { screen: LogProgressScreen, options: SHEET_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
