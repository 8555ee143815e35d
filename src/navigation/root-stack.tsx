import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '@/components/ui/sheet-host';
import { accountScreens } from '@/features/account';
import { addBookScreens } from '@/features/add-book';
import { backupScreens } from '@/features/backup';
import { goalScreens } from '@/features/goals';
import { importScreens } from '@/features/import';
import { journalScreens } from '@/features/journal';
import { kindleScreens } from '@/features/kindle';
import { loanScreens } from '@/features/loans';
import { logScreens } from '@/features/log';
import { missingDetailsScreens } from '@/features/missing-details';
import { nextReadScreens } from '@/features/next-read';
import { proScreens } from '@/features/pro';
import { profileScreens } from '@/features/profile';
import { progressScreens } from '@/features/progress';
import { quoteCardScreens } from '@/features/quote-cards';
import { quoteScreens } from '@/features/quotes';
import { recapScreens } from '@/features/recap';
import { reminderScreens } from '@/features/reminder';
import { seriesScreens } from '@/features/series';
import { sharingScreens } from '@/features/sharing';
import { shelfScreens } from '@/features/shelf';
import { statsScreens } from '@/features/stats';
import { suggestionScreens } from '@/features/suggestions';
import { themeScreens } from '@/features/themes';
import { timerScreens } from '@/features/timer';
import { viewerScreens } from '@/features/viewer';

import { BackgroundTasks } from './background-tasks';
import { Tabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  layout: ({ children }) => <BackgroundTasks>{children}</BackgroundTasks>,
  // A sheet renders in its own screen's portal, so the next screen covers it.
  screenLayout: ({ children }) => <SheetHost>{children}</SheetHost>,
  // A full-screen back swipe would cancel drags on the rating and on reorderable rows.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: {
    Tabs: { screen: Tabs, linking: '' },
    ...accountScreens,
    ...addBookScreens,
    ...backupScreens,
    ...goalScreens,
    ...importScreens,
    ...journalScreens,
    ...kindleScreens,
    ...loanScreens,
    ...logScreens,
    ...missingDetailsScreens,
    ...nextReadScreens,
    ...proScreens,
    ...profileScreens,
    ...progressScreens,
    ...quoteCardScreens,
    ...quoteScreens,
    ...recapScreens,
    ...reminderScreens,
    ...seriesScreens,
    ...sharingScreens,
    ...shelfScreens,
    ...statsScreens,
    ...suggestionScreens,
    ...themeScreens,
    ...timerScreens,
    ...viewerScreens,
  },
});
