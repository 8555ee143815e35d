import type { ScreenConfigs } from '@/types/navigation';

import { ArrangeBooksScreen } from './screens/arrange-books-screen';
import { ManageShelvesScreen } from './screens/manage-shelves-screen';

export { ShelfScreen } from './screens/shelf-screen';

export const shelfScreens = {
  ArrangeBooks: { screen: ArrangeBooksScreen },
  ManageShelves: { screen: ManageShelvesScreen },
} satisfies ScreenConfigs;
