import { findCatalogueMatch, listLookupQueries } from './catalogue-match';
import { findHighestLoggedPage } from '../book-entry/edit-book';
import type { Book } from '../books/book';
import type { BookIdentity } from '../books/duplicates';

export const DETAIL_FIELDS = ['genre', 'pageCount', 'coverUri'] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

/** A catalogue result has these properties. */
export interface CatalogueDetails extends BookIdentity, Pick<Book, 'genre' | 'pageCount'> {
  coverUrl: string | null;
}

export interface DetailCounts {
  /** The books that count toward at least one field. */
  bookCount: number;
  countByField: Record<DetailField, number>;
}

/** True when `book` lacks a detail and may be sent to the catalogue. */
export function needsLookup(book: Book): boolean {
  return listMissingFields(book).length > 0 && listLookupQueries(book).length > 0;
}

export function countMissingDetails(books: readonly Book[]): DetailCounts {
  return countFields(books.map(listMissingFields));
}

/** Counts the fields that are empty in `previousBooks` and set in their current versions. */
export function countFilledDetails(
  previousBooks: readonly Book[],
  findCurrentBook: (bookId: string) => Book | undefined,
): DetailCounts {
  return countFields(
    previousBooks.map((previousBook) => {
      const book = findCurrentBook(previousBook.id) ?? previousBook;
      return listMissingFields(previousBook).filter((field) => book[field] !== null);
    }),
  );
}

/**
 * Fills the empty fields of `book`. Returns `book` itself when `details` add nothing or describe
 * another book. `updatedAt` is kept, because it orders the current books.
 */
export function fillMissingDetails(book: Book, details: CatalogueDetails): Book {
  if (findCatalogueMatch(book, [details]) === undefined) return book;
  const filledBook = {
    ...book,
    genre: book.genre ?? details.genre,
    pageCount: book.pageCount ?? getUsablePageCount(book, details),
    coverUri: book.coverUri ?? details.coverUrl,
  };
  return DETAIL_FIELDS.some((field) => filledBook[field] !== book[field]) ? filledBook : book;
}

function listMissingFields(book: Book): DetailField[] {
  return DETAIL_FIELDS.filter(
    (field) => book[field] === null && (field !== 'pageCount' || book.format !== 'audio'),
  );
}

/** A `pageCount` below a recorded page belongs to another edition. */
function getUsablePageCount(book: Book, { pageCount }: CatalogueDetails): number | null {
  if (pageCount === null || book.format === 'audio') return null;
  const annotatedPages = [...book.quotes, ...book.notes].map(({ page }) => page ?? 0);
  return pageCount >= Math.max(findHighestLoggedPage(book), ...annotatedPages) ? pageCount : null;
}

function countFields(fieldsPerBook: readonly DetailField[][]): DetailCounts {
  const countByField = { genre: 0, pageCount: 0, coverUri: 0 };
  for (const field of fieldsPerBook.flat()) countByField[field] += 1;
  return { bookCount: fieldsPerBook.filter((fields) => fields.length > 0).length, countByField };
}
