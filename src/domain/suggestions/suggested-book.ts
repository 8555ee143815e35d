import type { BookDraft } from '../book-entry/book-fields';
import type { Book } from '../books/book';
import { findLibraryEditions, isSameWork } from '../books/editions';

/** A book that is not in the library. A catalogue result satisfies it. */
export interface SuggestedBook extends Pick<
  Book,
  'title' | 'authors' | 'isbn13' | 'pageCount' | 'genre' | 'seriesNumber' | 'externalId'
> {
  coverUrl: string | null;
  seriesName: string | null;
}

export function getSuggestionKey(book: SuggestedBook): string {
  return book.externalId ?? book.title;
}

export function toBookDraft({ externalId, ...edition }: SuggestedBook): BookDraft {
  return externalId === null
    ? { ...edition, source: 'manual' }
    : { ...edition, source: 'search', externalId };
}

/** Keeps one edition of each of `suggestedBooks` that the library has in no edition. */
export function excludeLibraryBooks(
  suggestedBooks: readonly SuggestedBook[],
  libraryBooks: readonly Book[],
): SuggestedBook[] {
  if (suggestedBooks.length === 0) return [];
  const editionByBook = findLibraryEditions(libraryBooks, suggestedBooks);
  return suggestedBooks.filter(
    (book, index) =>
      !editionByBook.has(book) &&
      !suggestedBooks.slice(0, index).some((earlierBook) => isSameWork(earlierBook, book)),
  );
}
