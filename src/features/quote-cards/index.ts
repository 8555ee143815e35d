import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { CardEditorScreen } from './screens/card-editor-screen';
import { SavedCardsScreen } from './screens/saved-cards-screen';

export const quoteCardScreens = {
  CardEditor: { screen: CardEditorScreen, options: TASK_SCREEN_OPTIONS },
  SavedCards: { screen: SavedCardsScreen },
} satisfies ScreenConfigs;
