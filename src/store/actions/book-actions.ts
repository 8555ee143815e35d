import type { BadgeCode } from '@/constants/badges';
import type { Book } from '@/domain/books/book';
import { createBook, type NewBook } from '@/domain/books/create-book';
import type { ChangeContext } from '@/domain/change-context';

import { awardBadges } from './badge-actions';
import { undoBulkChange } from './bulk-edit-actions';
import { selectBook } from '../library-state';
import type { LibraryStore } from '../library-store';
import { removeBooks, writeBooks, writeRecord } from '../library-writes';

/** A domain function that returns the changed book. */
export type BookTransform = (book: Book, context: ChangeContext) => Book;

export interface BookAddition {
  book: Book;
  earnedBadgeCodes: BadgeCode[];
}

export interface BookChange extends BookAddition {
  previousBook: Book;
}

export function addBook(store: LibraryStore, fields: NewBook): BookAddition {
  const book = createBook(fields, store.createChangeContext());
  writeBooks(store, [book]);
  return { book, earnedBadgeCodes: awardBadges(store) };
}

/** Applies `transformBook` to one book in one write, then awards the badges that it earns. */
export function updateBook(
  store: LibraryStore,
  bookId: string,
  transformBook: BookTransform,
): BookChange {
  const previousBook = selectBook(store.getState(), bookId);
  if (previousBook === undefined) throw new RangeError(`No book has id ${bookId}`);

  const context = store.createChangeContext();
  const book = { ...transformBook(previousBook, context), updatedAt: context.now.toISOString() };
  writeBooks(store, [book]);

  const changedDates = book.sessions
    .filter((session) => !previousBook.sessions.includes(session))
    .map((session) => session.startLocalDate);
  return { book, previousBook, earnedBadgeCodes: awardBadges(store, changedDates) };
}

/**
 * Reverts `change` and removes the badges that it earned. Returns false, and changes nothing,
 * when the book has changed since, because reverting would discard that later change.
 */
export function undoBookChange(store: LibraryStore, change: BookChange): boolean {
  const { book, previousBook, earnedBadgeCodes } = change;
  return undoBulkChange(store, { books: [book], previousBooks: [previousBook], earnedBadgeCodes });
}

/** Deletes the books with everything recorded about them, and a timer that belongs to one. */
export function deleteBooks(store: LibraryStore, bookIds: readonly string[]): void {
  const { timer } = store.getState();
  if (timer !== null && bookIds.includes(timer.bookId)) writeRecord(store, 'timer', null);
  removeBooks(store, bookIds);
}
