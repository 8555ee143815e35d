import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { AddBookScreen } from './screens/add-book-screen';
import { BatchScanScreen } from './screens/batch-scan-screen';
import { CompletePendingIsbnScreen } from './screens/complete-pending-isbn-screen';
import { CompleteSpineTitleScreen } from './screens/complete-spine-title-screen';
import { EditBookScreen } from './screens/edit-book-screen';
import { PendingIsbnsScreen } from './screens/pending-isbns-screen';
import { ShelfPhotoScreen } from './screens/shelf-photo-screen';
import { SpineMatchesScreen } from './screens/spine-matches-screen';

export const addBookScreens = {
  AddBook: { screen: AddBookScreen, options: TASK_SCREEN_OPTIONS },
  EditBook: { screen: EditBookScreen, options: TASK_SCREEN_OPTIONS },
  BatchScan: { screen: BatchScanScreen, options: TASK_SCREEN_OPTIONS },
  PendingIsbns: { screen: PendingIsbnsScreen },
  CompletePendingIsbn: { screen: CompletePendingIsbnScreen },
  ShelfPhoto: { screen: ShelfPhotoScreen },
  SpineMatches: { screen: SpineMatchesScreen },
  CompleteSpineTitle: { screen: CompleteSpineTitleScreen },
} satisfies ScreenConfigs;
