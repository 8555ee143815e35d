// Each function writes to storage first and then updates the state, so the screen never shows an
// unsaved change. A failed write throws StorageWriteError.

import type { Book } from '@/domain/books/book';
import type { LibraryRecords } from '@/domain/library-records';
import { updateActivity } from '@/domain/reading/activity';
import { changesSnapshot } from '@/domain/sharing/snapshot';
import { reportError } from '@/lib/report-error';
import { StorageWriteError } from '@/services/storage/key-value-storage';

import { indexBooksById, type LibraryState, selectBook } from './library-state';
import type { LibraryStore } from './library-store';
import { getBookKey, getQuarantineKey } from './storage-keys';

export function writeRecord<Key extends keyof LibraryRecords>(
  store: LibraryStore,
  key: Key,
  value: LibraryRecords[Key],
): void {
  preserveUnreadableValue(store, key);
  store.storage.set(key, JSON.stringify(value));
  store.setState({ [key]: value });
}

/**
 * For a value whose loss at the next launch is harmless. When the write fails, the state changes in
 * memory only, and the reader sees no error.
 */
export function writeRecordBestEffort<Key extends keyof LibraryRecords>(
  store: LibraryStore,
  key: Key,
  value: LibraryRecords[Key],
): void {
  try {
    writeRecord(store, key, value);
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
    reportError(error);
    store.setState({ [key]: value });
  }
}

/** Inserts or replaces `books`. After a failed write, the state holds those written before it. */
export function writeBooks(store: LibraryStore, books: readonly Book[]): void {
  const previousState = store.getState();
  markChangedShareLinks(store, (shelfIds) =>
    books.some((book) => changesSnapshot(selectBook(previousState, book.id), book, shelfIds)),
  );
  const writtenBooks: Book[] = [];
  try {
    for (const book of books) {
      store.storage.set(getBookKey(book.id), JSON.stringify(book));
      writtenBooks.push(book);
    }
  } finally {
    if (writtenBooks.length > 0) store.setState((state) => upsertBooks(state, writtenBooks));
  }
}

/** After a failed removal, the state lacks only the books removed before it. */
export function removeBooks(store: LibraryStore, bookIds: readonly string[]): void {
  if (bookIds.length === 0) return;
  const previousState = store.getState();
  markChangedShareLinks(store, (shelfIds) =>
    bookIds.some((id) => changesSnapshot(selectBook(previousState, id), undefined, shelfIds)),
  );
  store.beforeRemovalListeners.forEach((listener) => listener());
  const removedIds = new Set<string>();
  try {
    for (const bookId of bookIds) {
      store.storage.remove(getBookKey(bookId));
      removedIds.add(bookId);
    }
  } finally {
    if (removedIds.size > 0) store.setState((state) => excludeBooks(state, removedIds));
  }
}

/**
 * Increments the revision of each link whose snapshot is about to change. It precedes the book
 * writes, so an interruption causes at most a redundant upload, and never a stale snapshot.
 */
function markChangedShareLinks(
  store: LibraryStore,
  isSnapshotChanged: (shelfIds: readonly string[]) => boolean,
): void {
  const { shareLinks } = store.getState();
  const changedLinks = shareLinks.filter(({ shelfIds }) => isSnapshotChanged(shelfIds));
  if (changedLinks.length === 0) return;
  const nextLinks = shareLinks.map((link) =>
    changedLinks.includes(link) ? { ...link, revision: link.revision + 1 } : link,
  );
  writeRecord(store, 'shareLinks', nextLinks);
}

function upsertBooks(state: LibraryState, nextBooks: readonly Book[]): Partial<LibraryState> {
  const previousBooks = nextBooks.flatMap((book) => selectBook(state, book.id) ?? []);
  const books = state.books.slice();
  for (const book of nextBooks) {
    const index = state.bookIndexById.get(book.id);
    if (index === undefined) books.push(book);
    else books[index] = book;
  }
  const hasNewBooks = books.length > state.books.length;
  return {
    books,
    bookIndexById: hasNewBooks ? indexBooksById(books) : state.bookIndexById,
    activity: updateActivity(state.activity, previousBooks, nextBooks),
  };
}

function excludeBooks(state: LibraryState, bookIds: ReadonlySet<string>): Partial<LibraryState> {
  const removedBooks = state.books.filter((book) => bookIds.has(book.id));
  const books = state.books.filter((book) => !bookIds.has(book.id));
  return {
    books,
    bookIndexById: indexBooksById(books),
    activity: updateActivity(state.activity, removedBooks, []),
  };
}

function preserveUnreadableValue({ storage, getState }: LibraryStore, key: string): void {
  if (!getState().unreadableKeys.includes(key)) return;
  const quarantineKey = getQuarantineKey(key);
  if (storage.getString(quarantineKey) === undefined) {
    storage.set(quarantineKey, storage.getString(key) ?? '');
  }
}
