export type JournalRoutes = {
  BookJournal: { bookId: string };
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
