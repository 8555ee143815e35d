import type { Destination } from '@/domain/book-entry/book-fields';
import type { PendingIsbn } from '@/domain/books/pending-isbn';

import type { LibraryStore } from '../library-store';
import { writeRecordBestEffort, writeRecord } from '../library-writes';

export function addPendingIsbn(
  store: LibraryStore,
  isbn13: string,
  destination: Destination,
): PendingIsbn {
  const pendingIsbn = { isbn13, ...destination, scannedAt: new Date().toISOString() };
  savePendingIsbn(store, pendingIsbn);
  return pendingIsbn;
}

/** Puts `pendingIsbn` first in the list, and replaces an entry with the same ISBN. */
export function savePendingIsbn(store: LibraryStore, pendingIsbn: PendingIsbn): void {
  writeRecord(store, 'pendingIsbns', [pendingIsbn, ...listOtherEntries(store, pendingIsbn.isbn13)]);
}

export function removePendingIsbn(store: LibraryStore, isbn13: string): void {
  writeRecord(store, 'pendingIsbns', listOtherEntries(store, isbn13));
}

/**
 * Removes the entry, if any, of a book that is saved. It never throws, because a reported failure
 * would make the reader add the book twice. A later look-up clears an entry that stays in storage.
 */
export function clearCompletedIsbn(store: LibraryStore, isbn13: string | null): void {
  const otherEntries = listOtherEntries(store, isbn13);
  if (otherEntries.length === store.getState().pendingIsbns.length) return;
  writeRecordBestEffort(store, 'pendingIsbns', otherEntries);
}

function listOtherEntries(store: LibraryStore, isbn13: string | null): PendingIsbn[] {
  return store.getState().pendingIsbns.filter((entry) => entry.isbn13 !== isbn13);
}
