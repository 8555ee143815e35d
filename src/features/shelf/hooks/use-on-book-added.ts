import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { Book } from '@/domain/books/book';
import type { LibraryState } from '@/store/library-state';

/** Calls `onBookAdded` with the last of the books that are new since the previous render. */
export function useOnBookAdded(
  { books, bookIndexById }: LibraryState,
  onBookAdded: (book: Book) => void,
): void {
  const handleBookAdded = useEffectEvent(onBookAdded);
  const previousIndexById = useRef(bookIndexById);
  // The store appends a new book.
  const lastBook = books.at(-1);

  useLayoutEffect(() => {
    if (lastBook && !previousIndexById.current.has(lastBook.id)) handleBookAdded(lastBook);
    previousIndexById.current = bookIndexById;
  }, [bookIndexById, lastBook]);
}
