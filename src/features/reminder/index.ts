import type { ScreenConfigs } from '@/types/navigation';

import { ReminderScreen } from './screens/reminder-screen';

export { useReminderSync } from './hooks/use-reminder-sync';

export const reminderScreens = {
  Reminder: { screen: ReminderScreen },
} satisfies ScreenConfigs;
