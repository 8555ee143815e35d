import { SHEET_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { SeriesDetailScreen } from './screens/series-detail-screen';
import { SeriesEditorScreen } from './screens/series-editor-screen';
import { SeriesListScreen } from './screens/series-list-screen';

export const seriesScreens = {
  SeriesDetail: { screen: SeriesDetailScreen },
  SeriesEditor: { screen: SeriesEditorScreen, options: SHEET_SCREEN_OPTIONS },
  SeriesList: { screen: SeriesListScreen },
} satisfies ScreenConfigs;
