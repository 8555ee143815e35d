import type { Book } from '../books/book';
import { type BookCountByShelfId, countBooksByShelfId } from '../shelves/segments';
import { isOnShelf } from '../shelves/shelf';
import { truncateText } from '../text/code-points';
import { compareText } from '../text/compare-text';
import { normalizeSearchText } from '../text/normalize-search-text';

// The API refuses a whole snapshot that exceeds any of these limits.
export const MAX_SNAPSHOT_BOOK_COUNT = 20_000;
const MAX_TITLE_LENGTH = 1000;
const MAX_AUTHOR_LENGTH = 500;
const MAX_AUTHOR_COUNT = 100;

export interface SnapshotBook extends Pick<Book, 'title' | 'authors' | 'isbn13'> {
  status: 'owned' | 'wishlist';
}

/** Returns everything that a link uploads. Sorting hides the order in which books were added. */
export function buildSnapshot(books: readonly Book[], shelfIds: readonly string[]): SnapshotBook[] {
  return books
    .filter((book) => isInSnapshot(book, shelfIds))
    .map((book) => ({ book, sortKey: `${normalizeSearchText(book.title)}\n${book.id}` }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ book }) => toSnapshotBook(book));
}

export function countSnapshotBooks(books: readonly Book[], shelfIds: readonly string[]): number {
  return books.filter((book) => isInSnapshot(book, shelfIds)).length;
}

/** Counts the books that each shelf would add to a snapshot. */
export function countShareableBooksByShelfId(books: readonly Book[]): BookCountByShelfId {
  return countBooksByShelfId(books.filter(isShareable));
}

/** Whether a change to one book alters the snapshot. An added or deleted book has an undefined side. */
export function changesSnapshot(
  previousBook: Book | undefined,
  nextBook: Book | undefined,
  shelfIds: readonly string[],
): boolean {
  if (previousBook === nextBook) return false;
  return serializeEntry(previousBook, shelfIds) !== serializeEntry(nextBook, shelfIds);
}

function serializeEntry(book: Book | undefined, shelfIds: readonly string[]): string | null {
  return book && isInSnapshot(book, shelfIds) ? JSON.stringify(toSnapshotBook(book)) : null;
}

function isInSnapshot(book: Book, shelfIds: readonly string[]): boolean {
  return isShareable(book) && shelfIds.some((shelfId) => isOnShelf(book, shelfId));
}

function isShareable(book: Book): boolean {
  return book.status === 'wishlist' || book.owned;
}

/** The allowlist: a field that is not named here never leaves the phone. */
function toSnapshotBook(book: Book): SnapshotBook {
  return {
    title: truncateText(book.title, MAX_TITLE_LENGTH),
    authors: book.authors
      .slice(0, MAX_AUTHOR_COUNT)
      .map((author) => truncateText(author, MAX_AUTHOR_LENGTH)),
    isbn13: book.isbn13,
    status: book.status === 'wishlist' ? 'wishlist' : 'owned',
  };
}
