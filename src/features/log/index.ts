import type { ScreenConfigs } from '@/types/navigation';

import { ReadingCalendarScreen } from './screens/reading-calendar-screen';

export { LogScreen } from './screens/log-screen';

export const logScreens = {
  ReadingCalendar: { screen: ReadingCalendarScreen },
} satisfies ScreenConfigs;
