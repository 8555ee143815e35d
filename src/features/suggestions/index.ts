import type { ScreenConfigs } from '@/types/navigation';

import { MissingVolumesScreen } from './screens/missing-volumes-screen';
import { SimilarBooksScreen } from './screens/similar-books-screen';

export const suggestionScreens = {
  MissingVolumes: { screen: MissingVolumesScreen },
  SimilarBooks: { screen: SimilarBooksScreen },
} satisfies ScreenConfigs;
