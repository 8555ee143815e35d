import type { BookDraft } from '../book-entry/book-fields';
import type { Book } from '../books/book';
import { type BookIdentity, isSameBook } from '../books/duplicates';
import { normalizeSearchText } from '../text/normalize-search-text';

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

/** Ignores case, accents and the spacing of initials, which differ between sources. */
export function getAuthorKey(author: string): string {
  return normalizeSearchText(author).replace(/[\s.]/g, '');
}

/** Keeps one edition of each of `suggestedBooks` that the library has in no edition. */
export function excludeLibraryBooks(
  suggestedBooks: readonly SuggestedBook[],
  libraryBooks: readonly Book[],
): SuggestedBook[] {
  if (suggestedBooks.length === 0) return [];
  const libraryIsbns = new Set(libraryBooks.map((book) => book.isbn13));
  const titles = new Set(suggestedBooks.map(getTitleKey));
  const knownBooks: Work[] = libraryBooks.filter((book) => titles.has(getTitleKey(book)));

  const newBooks: SuggestedBook[] = [];
  for (const book of suggestedBooks) {
    const hasKnownIsbn = book.isbn13 !== null && libraryIsbns.has(book.isbn13);
    if (!hasKnownIsbn && !knownBooks.some((knownBook) => isSameWork(knownBook, book))) {
      newBooks.push(book);
    }
    knownBooks.push(book);
  }
  return newBooks;
}

type Work = Pick<Book, 'title' | 'authors' | 'seriesNumber'>;

function getTitleKey({ title }: Work): string {
  return normalizeSearchText(title);
}

/** Applies the duplicate rule without the ISBN, so that editions match. */
function isSameWork(first: Work, second: Work): boolean {
  const toIdentity = (work: Work): BookIdentity => ({
    title: getTitleKey(work),
    authors: work.authors.map(getAuthorKey),
    seriesNumber: work.seriesNumber,
    isbn13: null,
  });
  return isSameBook(toIdentity(first), toIdentity(second));
}
