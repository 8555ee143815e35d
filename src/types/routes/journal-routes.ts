export type JournalRoutes = {
  BookJournal: { bookId: string };
  /** Without `noteId`, it adds a note. */
  NoteEditor: { bookId: string; noteId?: string };
  Loans: undefined;
  SeriesList: undefined;
  NextRead: undefined;
};
