import type { BadgeCode } from '@/constants/badges';
import type { Book } from '@/domain/books/book';
import type { BookEdit } from '@/domain/shelves/book-edits';

import { awardBadges, removeBadges } from './badge-actions';
import { selectBook } from '../library-state';
import type { LibraryStore } from '../library-store';
import { writeBooks } from '../library-writes';

export interface BulkChange {
  books: Book[];
  previousBooks: Book[];
  earnedBadgeCodes: BadgeCode[];
}

/** Applies `edit` to the books that pass `edit.canApply`, in one state update. */
export function editBooks(
  store: LibraryStore,
  bookIds: readonly string[],
  edit: BookEdit,
): BulkChange {
  const state = store.getState();
  const context = store.createChangeContext();
  const updatedAt = context.now.toISOString();
  const previousBooks = bookIds.flatMap((id) => selectBook(state, id) ?? []).filter(edit.canApply);
  const books = previousBooks.map((book) => ({ ...edit.apply(book, context), updatedAt }));
  writeBooks(store, books);
  return { books, previousBooks, earnedBadgeCodes: awardBadges(store) };
}

/** Returns false, and changes nothing, when one of the books has changed since `change`. */
export function undoBulkChange(store: LibraryStore, change: BulkChange): boolean {
  const state = store.getState();
  if (change.books.some((book) => selectBook(state, book.id) !== book)) return false;
  removeBadges(store, change.earnedBadgeCodes);
  writeBooks(store, change.previousBooks);
  return true;
}
