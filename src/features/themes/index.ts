import type { ScreenConfigs } from '@/types/navigation';

import { ThemesScreen } from './screens/themes-screen';

export { ShelfBackdrop } from './components/shelf-backdrop';
export { ShelfBoard } from './components/shelf-board';

export const themeScreens = {
  Themes: { screen: ThemesScreen },
} satisfies ScreenConfigs;
