import type { ScreenConfigs } from '@/types/navigation';

import { BadgeScreen } from './screens/badge-screen';

export { StatsScreen } from './screens/stats-screen';

export const statsScreens = {
  Badge: { screen: BadgeScreen },
} satisfies ScreenConfigs;
