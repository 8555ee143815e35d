/** In each route, `shelfId` preselects the status or the custom shelf of the new books. */
export type AddBookRoutes = {
  AddBook: { shelfId?: string } | undefined;
  EditBook: { bookId: string };
  BatchScan: { shelfId?: string };
  PendingIsbns: undefined;
  CompletePendingIsbn: { isbn13: string };
  ShelfPhoto: { shelfId?: string };
  /** `titles` are the spine titles that have not become books yet. */
  SpineMatches: { titles: string[]; shelfId?: string };
  /** Saving returns to SpineMatches with `otherTitles`. */
  CompleteSpineTitle: {
    title: string;
    otherTitles: string[];
    status: 'wishlist' | 'tbr' | 'reading' | 'finished' | 'dnf';
    shelfId?: string;
  };
};
