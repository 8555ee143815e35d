import { haveCompatibleAuthors } from '../books/author-match';
import type { Book } from '../books/book';
import { getMainTitle } from '../books/book-labels';
import { areCompatibleTitles } from '../books/title-match';
import { reorderInvertedName } from '../text/inverted-name';
import { normalizeSearchText } from '../text/normalize-search-text';

const EXTERNAL_ID_PREFIX = 'kindle:';
const TITLE_LINE_PATTERN = /^(.+)\(([^()]*)\)$/;
const UNKNOWN_AUTHOR_PATTERN = /^(unknown|unbekannt|desconocido|inconnu)?$/i;

export type KindleBook = Pick<Book, 'title' | 'authors' | 'externalId'>;

/** The author is in the last parentheses. `externalId` finds the book again after a rename. */
export function parseTitleLine(titleLine: string): KindleBook {
  const [, title = titleLine, authorText = ''] = TITLE_LINE_PATTERN.exec(titleLine) ?? [];
  const authors = authorText
    .split(';')
    .map(reorderInvertedName)
    .filter((name) => !UNKNOWN_AUTHOR_PATTERN.test(name));
  return { title: title.trim(), authors, externalId: EXTERNAL_ID_PREFIX + titleLine };
}

export function isCreatedByKindleImport({ externalId }: Book): boolean {
  return externalId?.startsWith(EXTERNAL_ID_PREFIX) ?? false;
}

/** Returns a function that finds a Kindle book in `books`. */
export function createBookMatcher(
  books: readonly Book[],
): (kindleBook: KindleBook) => Book | undefined {
  const bookByExternalId = new Map(books.map((book) => [book.externalId, book]));
  const booksByMainTitle = new Map<string, Book[]>();
  for (const book of books) {
    const mainTitle = getMainTitle(getComparableTitle(book));
    booksByMainTitle.set(mainTitle, [...(booksByMainTitle.get(mainTitle) ?? []), book]);
  }

  return (kindleBook) => {
    const title = getComparableTitle(kindleBook);
    const mainTitle = getMainTitle(title);
    const candidates = (booksByMainTitle.get(mainTitle) ?? []).filter((book) =>
      haveCompatibleAuthors(book, kindleBook),
    );
    return (
      bookByExternalId.get(kindleBook.externalId) ??
      candidates.find((book) => book.title === kindleBook.title) ??
      candidates.find((book) => getComparableTitle(book) === title) ??
      candidates.find((book) => areCompatibleTitles(getComparableTitle(book), title))
    );
  };
}

/** A Kindle title often ends with its series or imprint in parentheses. */
function getComparableTitle({ title }: KindleBook): string {
  return normalizeSearchText(title).replace(/ \(.*\)$/, '');
}
