export type JournalEntryKind = 'sessions' | 'quotes' | 'notes';

export type JournalRoutes = {
  BookJournal: { bookId: string };
  JournalEntries: { bookId: string; kind: JournalEntryKind };
  /** Without `noteId`, it adds a note. */
  NoteEditor: { bookId: string; noteId?: string };
  ReadThroughEditor: { bookId: string; readThroughId: string };
  SimilarBooks: { bookId: string };
  LendBook: { bookId: string };
  Loans: undefined;
  SeriesList: undefined;
  SeriesDetail: { seriesId: string };
  SeriesEditor: { seriesId: string };
  MissingVolumes: { seriesId: string };
  NextRead: undefined;
};
