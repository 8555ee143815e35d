import type { Backup } from '@/domain/backup/backup';
import { portableRecordsSchema } from '@/domain/library-records';

import { deleteBooks } from './book-actions';
import type { LibraryStore } from '../library-store';
import { writeBooks, writeRecord } from '../library-writes';
import { loadLibrary } from '../load-library';
import { getQuarantineKey } from '../storage-keys';

/** Makes the library equal to `backup`. It can be repeated after a failed write. */
export function replaceLibrary(store: LibraryStore, { books, records }: Backup): void {
  quarantineUnreadableRecords(store);
  const current = store.getState();

  // Until the last step, the books of both libraries keep their series and shelves.
  writeRecord(store, 'series', [...records.series, ...excludeById(current.series, records.series)]);
  writeRecord(store, 'shelves', [
    ...records.shelves,
    ...excludeById(current.shelves, records.shelves),
  ]);
  writeBooks(store, books);
  const obsoleteBookIds = excludeById(current.books, books).map(({ id }) => id);
  deleteBooks(store, obsoleteBookIds);
  for (const key of portableRecordsSchema.keyof().options) writeRecord(store, key, records[key]);
}

/** Moves each unreadable value to its quarantine key, where it is kept and no longer reported. */
export function quarantineUnreadableRecords(store: LibraryStore): void {
  if (store.getState().unreadableKeys.length === 0) return;
  const { storage } = store;
  // The state's list also has the keys that have been given a readable value since launch.
  for (const key of loadLibrary(storage).unreadableKeys) {
    storage.set(getQuarantineKey(key), storage.getString(key) ?? '');
    storage.remove(key);
  }
  store.setState({ unreadableKeys: [] });
}

function excludeById<Item extends { id: string }>(
  items: readonly Item[],
  excludedItems: readonly Item[],
): Item[] {
  const excludedIds = new Set(excludedItems.map(({ id }) => id));
  return items.filter(({ id }) => !excludedIds.has(id));
}
