import type { ScreenConfigs } from '@/types/navigation';

import { KindleImportScreen } from './screens/kindle-import-screen';

export const kindleScreens = {
  KindleImport: { screen: KindleImportScreen },
} satisfies ScreenConfigs;
