import type { Book } from '../books/book';
import { parseIsbn } from '../books/isbn';
import type { Series } from '../series/series';
import {
  filterByTerms,
  normalizeSearchText,
  parseSearchTerms,
} from '../text/normalize-search-text';

const PARTIAL_ISBN_PATTERN = /^97[89][\d-]+$/;

/** The normalized text of each book, built once so that a keystroke only compares strings. */
export type SearchIndex = readonly { book: Book; searchText: string }[];

export function buildSearchIndex(
  books: readonly Book[],
  allSeries: readonly Series[],
): SearchIndex {
  const seriesNameById = new Map<string | null, string>(
    allSeries.map((series) => [series.id, series.name]),
  );
  return books.map((book) => {
    const fields = [
      book.title,
      book.authors.join(' '),
      seriesNameById.get(book.seriesId) ?? '',
      book.isbn13 ?? '',
      book.notes.map((note) => note.body).join(' '),
    ];
    return { book, searchText: normalizeSearchText(fields.join(' ')) };
  });
}

/** Returns the books whose title, authors, series, ISBN and notes contain every term of `query`. */
export function searchIndexedBooks(index: SearchIndex, query: string): Book[] {
  return filterByTerms(index, parseQuery(query)).map((entry) => entry.book);
}

function parseQuery(query: string): string[] {
  const isbn13 = parseIsbn(query);
  if (isbn13 !== null) return [isbn13];
  return parseSearchTerms(query).map((term) =>
    PARTIAL_ISBN_PATTERN.test(term) ? term.replace(/-/g, '') : term,
  );
}
