import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Book } from '@/domain/books/book';
import {
  findSimilarCatalogueBooks,
  findSimilarLibraryBooks,
  type SimilarBook,
} from '@/domain/suggestions/similar-books';
import type { SuggestedBook } from '@/domain/suggestions/suggested-book';
import { useCatalogueSearch } from '@/hooks/use-catalogue-search';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useSeries } from '@/hooks/use-series';

import { useInitialBooks } from './use-initial-books';

// Above the server's default, because sequels and library books are then removed.
const GENRE_RESULT_LIMIT = 60;

interface SimilarBooks {
  library: SimilarBook<Book>[];
  catalogue: SimilarBook<SuggestedBook>[];
  searches: UseQueryResult[];
}

export function useSimilarBooks(book: Book): SimilarBooks {
  const { books } = useFocusedLibrary();
  const initialBooks = useInitialBooks();
  const seriesName = useSeries(book.seriesId)?.name ?? null;
  const [author] = book.authors;
  const seriesSearch = useCatalogueSearch(seriesName === null ? null : { series: seriesName });
  const authorSearch = useCatalogueSearch(author === undefined ? null : { author });
  const genreSearch = useCatalogueSearch(
    book.genre === null ? null : { genre: book.genre, limit: GENRE_RESULT_LIMIT },
  );

  const library = useMemo(() => findSimilarLibraryBooks(book, books), [book, books]);
  const catalogue = useMemo(() => {
    const results = [seriesSearch.data, authorSearch.data, genreSearch.data];
    const catalogueBooks = results.flatMap((result) => result ?? []);
    return findSimilarCatalogueBooks({ ...book, seriesName }, initialBooks, catalogueBooks);
  }, [book, seriesName, initialBooks, seriesSearch.data, authorSearch.data, genreSearch.data]);

  return { library, catalogue, searches: [seriesSearch, authorSearch, genreSearch] };
}
