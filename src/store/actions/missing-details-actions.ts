import {
  type CatalogueDetails,
  fillMissingDetails,
} from '@/domain/missing-details/missing-details';

import { selectBook } from '../library-state';
import type { LibraryStore } from '../library-store';
import { writeBooks } from '../library-writes';

/** Fills the books as they are stored now, in one state update. A deleted book is skipped. */
export function saveMissingDetails(
  store: LibraryStore,
  detailsByBookId: ReadonlyMap<string, CatalogueDetails>,
): void {
  const state = store.getState();
  const filledBooks = Array.from(detailsByBookId).flatMap(([bookId, details]) => {
    const book = selectBook(state, bookId);
    if (book === undefined) return [];
    const filledBook = fillMissingDetails(book, details);
    return filledBook === book ? [] : filledBook;
  });
  writeBooks(store, filledBooks);
}
