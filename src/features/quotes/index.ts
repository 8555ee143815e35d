import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { QuoteEditorScreen } from './screens/quote-editor-screen';

export { QuoteListItem } from './components/quote-list-item';
export { useExportMarkdown } from './hooks/use-export-markdown';
export { QuotesScreen } from './screens/quotes-screen';

export const quoteScreens = {
  QuoteEditor: { screen: QuoteEditorScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
