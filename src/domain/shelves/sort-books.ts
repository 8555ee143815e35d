import { getSurname } from './author-name';
import { getSortIndex } from './manual-order';
import { isOnShelf, type SortOrder } from './shelf';
import type { Book } from '../books/book';
import { normalizeSearchText } from '../text/normalize-search-text';

const LEADING_ARTICLE_PATTERN = /^(the|an?) /;
const DIGITS_PATTERN = /\d+/g;
const LAST_TEXT_KEY = '\uffff';

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  manual: 'My order',
  title: 'Title',
  author: 'Author',
  dateAdded: 'Recently added',
  dateFinished: 'Recently finished',
  rating: 'Highest rated',
  pageCount: 'Shortest',
};

type SortKey = number | string;

/** Keys sort in ascending order. A book that lacks the value sorts last. */
const SORT_KEY_GETTERS: Record<SortOrder, (book: Book, shelfId: string) => SortKey> = {
  manual: getSortIndex,
  title: getTitleSortKey,
  author: getAuthorSortKey,
  dateAdded: (book) => -Date.parse(book.addedAt),
  dateFinished: (book) => (book.finishedAt === null ? Infinity : -Date.parse(book.finishedAt)),
  rating: (book) => -(book.rating ?? 0),
  pageCount: (book) => book.pageCount ?? Infinity,
};

/** Returns the books of one shelf in `sortOrder`. */
export function listShelfBooks(
  books: readonly Book[],
  shelfId: string,
  sortOrder: SortOrder,
): Book[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return books
    .filter((book) => isOnShelf(book, shelfId))
    .map((book) => ({ book, key: getSortKey(book, shelfId) }))
    .sort((first, second) => {
      if (first.key !== second.key) return first.key < second.key ? -1 : 1;
      // Storage returns books in no fixed order, so a tie needs a rule to survive a restart.
      return first.book.id < second.book.id ? -1 : 1;
    })
    .map(({ book }) => book);
}

/** Pads numbers, so that "Volume 2" precedes "Volume 10". */
function getTitleSortKey(book: Book): string {
  return normalizeSearchText(book.title)
    .replace(LEADING_ARTICLE_PATTERN, '')
    .replace(DIGITS_PATTERN, (digits) => digits.padStart(6, '0'));
}

function getAuthorSortKey(book: Book): string {
  const author = book.authors[0];
  if (author === undefined) return LAST_TEXT_KEY;
  return normalizeSearchText(`${getSurname(author)} ${author} ${book.title}`);
}
