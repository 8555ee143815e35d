import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { NextReadScreen } from './screens/next-read-screen';

export const nextReadScreens = {
  NextRead: { screen: NextReadScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
