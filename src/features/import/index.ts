import type { ScreenConfigs } from '@/types/navigation';

import { ImportScreen } from './screens/import-screen';

export const importScreens = {
  Import: { screen: ImportScreen },
} satisfies ScreenConfigs;
