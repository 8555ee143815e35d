import { useCallback, useState } from 'react';

import type { Book } from '@/domain/books/book';

export interface BookSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Only visible books, so an action never reaches one that the reader cannot see. */
  selectedBooks: Book[];
  selectBooks: (books: readonly Book[]) => void;
  toggleBook: (bookId: string) => void;
  endSelection: () => void;
}

export function useBookSelection(visibleBooks: readonly Book[]): BookSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleBook = useCallback((bookId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(bookId)) nextIds.delete(bookId);
      else nextIds.add(bookId);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    selectedBooks: selectedIds ? visibleBooks.filter((book) => selectedIds.has(book.id)) : [],
    selectBooks: (books) => setSelectedIds(new Set(books.map((book) => book.id))),
    toggleBook,
    endSelection: () => setSelectedIds(null),
  };
}
