import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { ShareCodeScannerScreen } from './screens/share-code-scanner-screen';
import { SharedShelfScannerScreen } from './screens/shared-shelf-scanner-screen';
import { SharedShelfScreen } from './screens/shared-shelf-screen';
import { SharedShelfSearchScreen } from './screens/shared-shelf-search-screen';
import { SharedShelvesScreen } from './screens/shared-shelves-screen';

export const viewerScreens = {
  SharedShelves: { screen: SharedShelvesScreen },
  ShareCodeScanner: { screen: ShareCodeScannerScreen, options: TASK_SCREEN_OPTIONS },
  SharedShelf: { screen: SharedShelfScreen, linking: 's/:code' },
  SharedShelfScanner: { screen: SharedShelfScannerScreen, options: TASK_SCREEN_OPTIONS },
  SharedShelfSearch: { screen: SharedShelfSearchScreen },
} satisfies ScreenConfigs;
