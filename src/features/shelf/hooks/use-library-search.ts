import { useDeferredValue, useMemo, useState } from 'react';

import type { Book } from '@/domain/books/book';
import { type BookFilters, filterBooks, hasFilters } from '@/domain/shelves/book-filters';
import { buildSearchIndex, searchIndexedBooks } from '@/domain/shelves/book-search';
import type { LibraryState } from '@/store/library-state';

export interface LibrarySearch {
  /** Null while the search field is closed. */
  query: string | null;
  filters: BookFilters;
  /** The matching books of every shelf. Null when there is neither a query nor a filter. */
  matches: readonly Book[] | null;
  setQuery: (query: string | null) => void;
  setFilters: (filters: BookFilters) => void;
  resetSearch: () => void;
}

export function useLibrarySearch({ books, series }: LibraryState): LibrarySearch {
  const [query, setQuery] = useState<string | null>(null);
  const [filters, setFilters] = useState<BookFilters>({});
  // The field shows a keystroke before the grid renders its results.
  const searchText = useDeferredValue(query?.trim() ?? '');

  // The field opens before the index is built.
  const isFieldOpen = useDeferredValue(query !== null);
  const index = useMemo(
    () => (isFieldOpen ? buildSearchIndex(books, series) : null),
    [books, isFieldOpen, series],
  );
  const matches = useMemo(() => {
    if (index && searchText !== '')
      return filterBooks(searchIndexedBooks(index, searchText), filters);
    return hasFilters(filters) ? filterBooks(books, filters) : null;
  }, [books, filters, index, searchText]);

  function resetSearch(): void {
    setQuery(null);
    setFilters({});
  }

  return { query, filters, matches, setQuery, setFilters, resetSearch };
}
