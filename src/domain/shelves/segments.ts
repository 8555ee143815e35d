import { ALL_BOOKS_SHELF_ID, isOnShelf, type Shelf, SYSTEM_SHELVES } from './shelf';
import type { Book } from '../books/book';

const LEADING_SHELF_IDS = ['wishlist', 'tbr', 'reading', 'finished'];
const TRAILING_SHELF_IDS = [ALL_BOOKS_SHELF_ID, 'dnf'];
// TBR precedes Reading, because the Log tab already shows the current books.
const DEFAULT_SHELF_IDS = ['tbr', 'reading', 'finished', 'wishlist'];

/** A shelf without books may have no entry. */
export type BookCountByShelfId = Readonly<Record<string, number>>;

export function countBooksByShelfId(books: readonly Book[]): BookCountByShelfId {
  const counts: Record<string, number> = { [ALL_BOOKS_SHELF_ID]: books.length };
  function incrementCount(shelfId: string): void {
    counts[shelfId] = (counts[shelfId] ?? 0) + 1;
  }
  for (const book of books) {
    incrementCount(book.status);
    book.shelfIds.forEach(incrementCount);
  }
  return counts;
}

export function listCustomShelves(shelves: readonly Shelf[]): Shelf[] {
  return shelves
    .filter((shelf) => shelf.kind === 'custom')
    .sort((first, second) => first.order - second.order);
}

/** Returns the shelves in display order. "Did not finish" is listed only when it has books. */
export function listSegments(shelves: readonly Shelf[], bookCounts: BookCountByShelfId): Shelf[] {
  return [
    ...LEADING_SHELF_IDS.map((shelfId) => getShelf(shelves, shelfId)),
    ...listCustomShelves(shelves),
    ...TRAILING_SHELF_IDS.map((shelfId) => getShelf(shelves, shelfId)),
  ].filter((shelf) => shelf.id !== 'dnf' || hasBooks(bookCounts, shelf.id));
}

/** Returns the saved segment while it is listed, and otherwise a default that has books. */
export function resolveSelectedSegment(
  segments: readonly Shelf[],
  bookCounts: BookCountByShelfId,
  savedShelfId: string | null,
): Shelf {
  const savedSegment = segments.find((shelf) => shelf.id === savedShelfId);
  const defaultShelfId = DEFAULT_SHELF_IDS.find((shelfId) => hasBooks(bookCounts, shelfId));
  return savedSegment ?? getShelf(segments, defaultShelfId ?? ALL_BOOKS_SHELF_ID);
}

/** Returns `shelfId` when that shelf holds `book`, and otherwise the shelf of its status. */
export function getShelfIdContaining(book: Book, shelfId: string): string {
  return isOnShelf(book, shelfId) ? shelfId : book.status;
}

/** A system shelf that is missing from `shelves` has its default settings. */
export function getShelf(shelves: readonly Shelf[], shelfId: string): Shelf {
  const shelf = [...shelves, ...SYSTEM_SHELVES].find(({ id }) => id === shelfId);
  if (shelf === undefined) throw new RangeError(`No shelf has id ${shelfId}`);
  return shelf;
}

function hasBooks(bookCounts: BookCountByShelfId, shelfId: string): boolean {
  return (bookCounts[shelfId] ?? 0) > 0;
}
