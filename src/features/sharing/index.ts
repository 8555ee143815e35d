import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { NewShareScreen } from './screens/new-share-screen';
import { SharePreviewScreen } from './screens/share-preview-screen';
import { ShareShelfScreen } from './screens/share-shelf-screen';
import { WishlistCardScreen } from './screens/wishlist-card-screen';

export { useShareSync } from './hooks/use-share-sync';

export const sharingScreens = {
  ShareShelf: { screen: ShareShelfScreen },
  NewShare: { screen: NewShareScreen },
  SharePreview: { screen: SharePreviewScreen },
  WishlistCard: { screen: WishlistCardScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
