import type { Book } from '../books/book';
import { hashText } from '../text/hash-text';

// Stored indexes lie between default ones, so the next three values must never change.
// A recent epoch keeps an index small, which leaves more of its precision for the fraction.
const EPOCH_MS = Date.UTC(2026, 0, 1);
const TIE_BREAKER_RANGE = 2 ** 24;
// The end of a UUID is random, and hashing a whole one would take longer than the sort.
const HASHED_SUFFIX_LENGTH = 8;

/** The distance from its neighbour of a book that is moved to the start or the end. */
const END_GAP = 1 / 1024;

/**
 * Returns the position of `book` in a shelf's manual order, lowest first. The default puts the
 * newest book first. A fraction derived from the id separates books added in the same second, as
 * in an import, so that another book fits between them.
 */
export function getSortIndex(book: Book, shelfId: string): number {
  const storedIndex = book.sortIndexByShelfId[shelfId];
  if (storedIndex !== undefined) return storedIndex;
  const addedSeconds = Math.floor((Date.parse(book.addedAt) - EPOCH_MS) / 1000);
  const idHash = hashText(book.id.slice(-HASHED_SUFFIX_LENGTH));
  return (idHash % TIE_BREAKER_RANGE) / TIE_BREAKER_RANGE - addedSeconds;
}

export interface Move {
  fromIndex: number;
  toIndex: number;
}

export function moveItem<Item>(items: readonly Item[], { fromIndex, toIndex }: Move): Item[] {
  const isInBounds = (index: number): boolean => index >= 0 && index < items.length;
  if (!isInBounds(fromIndex) || !isInBounds(toIndex)) {
    throw new RangeError(`Cannot move index ${fromIndex} to ${toIndex} in ${items.length} items`);
  }
  const movedItems = items.slice();
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/**
 * Returns the books that `move` changes, with their new indexes. That is the moved book alone,
 * unless no number lies between its neighbours: the range then widens until its books fit.
 */
export function reindexMovedBook(
  orderedBooks: readonly Book[],
  shelfId: string,
  move: Move,
): Book[] {
  const books = moveItem(orderedBooks, move);
  for (let radius = 0; radius < books.length; radius += 1) {
    const startIndex = Math.max(0, move.toIndex - radius);
    const endIndex = Math.min(books.length, move.toIndex + radius + 1);
    const [lowerBound, upperBound] = [books[startIndex - 1], books[endIndex]].map(
      (book) => book && getSortIndex(book, shelfId),
    );
    const lower = lowerBound ?? (upperBound ?? 0) - END_GAP;
    const upper = upperBound ?? lower + END_GAP;
    const step = (upper - lower) / (endIndex - startIndex + 1);
    if (step > 2 * Number.EPSILON * Math.abs(lower)) {
      return books
        .slice(startIndex, endIndex)
        .map((book, offset) => setSortIndex(book, shelfId, lower + step * (offset + 1)));
    }
  }
  // Unreachable: the last range holds every book, so no neighbour bounds it.
  throw new RangeError(`No sort indexes fit ${books.length} books`);
}

function setSortIndex(book: Book, shelfId: string, sortIndex: number): Book {
  return { ...book, sortIndexByShelfId: { ...book.sortIndexByShelfId, [shelfId]: sortIndex } };
}
