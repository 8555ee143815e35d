import { useMemo } from 'react';

import type { Book } from '@/domain/books/book';
import { intersectBooks } from '@/domain/shelves/book-filters';
import { type BookCountByShelfId, countBooksByShelfId } from '@/domain/shelves/segments';
import type { Shelf } from '@/domain/shelves/shelf';
import { listShelfBooks } from '@/domain/shelves/sort-books';

export interface ShelfContents {
  visibleBooks: readonly Book[];
  /** Null when there is neither a query nor a filter. */
  matchCounts: BookCountByShelfId | null;
}

/** The shelf is sorted apart from the search, so a keystroke does not sort it again. */
export function useShelfContents(
  books: readonly Book[],
  { id, sortOrder }: Shelf,
  matches: readonly Book[] | null,
): ShelfContents {
  const shelfBooks = useMemo(() => listShelfBooks(books, id, sortOrder), [books, id, sortOrder]);
  return useMemo(
    () => ({
      visibleBooks: matches ? intersectBooks(shelfBooks, matches) : shelfBooks,
      matchCounts: matches && countBooksByShelfId(matches),
    }),
    [matches, shelfBooks],
  );
}
