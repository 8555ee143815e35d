import type { Book } from '@/domain/books/book';
import type { LibraryRecords } from '@/domain/library-records';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { migrateStorage } from '@/store/migrations';
import { getBookKey } from '@/store/storage-keys';

export type LibrarySeed = Partial<LibraryRecords> & { books?: Book[] };

/** Writes `seed` as the app would have stored it. Call it before the app opens `storage`. */
export function seedStorage(
  storage: KeyValueStorage,
  { books = [], ...records }: LibrarySeed,
): void {
  migrateStorage(storage);
  for (const [key, value] of Object.entries(records)) storage.set(key, JSON.stringify(value));
  for (const book of books) storage.set(getBookKey(book.id), JSON.stringify(book));
}
