import { SHEET_SCREEN_OPTIONS, TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { BookJournalScreen } from './screens/book-journal-screen';
import { JournalEntriesScreen } from './screens/journal-entries-screen';
import { NoteEditorScreen } from './screens/note-editor-screen';
import { ReadThroughEditorScreen } from './screens/read-through-editor-screen';

export { BookJournal } from './components/book-journal';

export const journalScreens = {
  BookJournal: { screen: BookJournalScreen },
  JournalEntries: { screen: JournalEntriesScreen },
  NoteEditor: { screen: NoteEditorScreen, options: TASK_SCREEN_OPTIONS },
  ReadThroughEditor: { screen: ReadThroughEditorScreen, options: SHEET_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
