import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { RecapScreen } from './screens/recap-screen';

export const recapScreens = {
  Recap: { screen: RecapScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
