// The viewer's copies of other people's shelves. They are not library records, so no backup holds
// them. The summaries share one small key, and each shelf's books have a key of their own.

import { z } from 'zod';

import { type SavedShelf, savedShelfSchema, type ShelfCopy } from '@/domain/sharing/saved-shelf';
import type { SnapshotBook } from '@/domain/sharing/snapshot';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

const SUMMARIES_KEY = 'savedShelves';

// Only the top-level shape is checked, because a snapshot can hold 20,000 books.
const storedSnapshotSchema = z.object({
  books: z.custom<SnapshotBook[]>(Array.isArray),
  etag: z.string().optional(),
  updatedAt: z.string().optional(),
});

export function readSavedShelves(storage: KeyValueStorage): SavedShelf[] {
  return readCacheEntry(storage, SUMMARIES_KEY, z.array(savedShelfSchema)) ?? [];
}

export function readShelfCopy(storage: KeyValueStorage, code: string): ShelfCopy | undefined {
  const summary = readSavedShelves(storage).find((shelf) => shelf.code === code);
  if (summary === undefined) return undefined;
  if (summary.isRevoked) return { isRevoked: true };
  const snapshot = readCacheEntry(storage, getSnapshotKey(code), storedSnapshotSchema);
  return snapshot && { ...snapshot, isRevoked: false, checkedAt: summary.checkedAt };
}

/** A revoked copy deletes the books and keeps the summary. An unknown code stores nothing. */
export function writeShelfCopy(storage: KeyValueStorage, code: string, copy: ShelfCopy): void {
  if (copy.isRevoked) {
    storage.remove(getSnapshotKey(code));
    updateSavedShelf(storage, code, { isRevoked: true, bookCount: 0 });
    return;
  }
  const { books, etag, updatedAt, checkedAt } = copy;
  const summary = { bookCount: books.length, checkedAt, isRevoked: false };
  const shelves = readSavedShelves(storage);
  const snapshotKey = getSnapshotKey(code);
  const snapshotText = JSON.stringify({ books, etag, updatedAt });
  // Most checks find no change, and MMKV appends every write to its file.
  if (storage.getString(snapshotKey) !== snapshotText) storage.set(snapshotKey, snapshotText);
  if (shelves.some((shelf) => shelf.code === code)) updateSavedShelf(storage, code, summary);
  else writeSavedShelves(storage, [{ ...summary, code, name: '' }, ...shelves]);
}

export function updateSavedShelf(
  storage: KeyValueStorage,
  code: string,
  changes: Partial<SavedShelf>,
): void {
  const shelves = readSavedShelves(storage);
  writeSavedShelves(
    storage,
    shelves.map((shelf) => (shelf.code === code ? { ...shelf, ...changes } : shelf)),
  );
}

export function removeSavedShelf(storage: KeyValueStorage, code: string): void {
  storage.remove(getSnapshotKey(code));
  writeSavedShelves(
    storage,
    readSavedShelves(storage).filter((shelf) => shelf.code !== code),
  );
}

function writeSavedShelves(storage: KeyValueStorage, shelves: SavedShelf[]): void {
  storage.set(SUMMARIES_KEY, JSON.stringify(shelves));
}

function getSnapshotKey(code: string): string {
  return `savedShelf:${code}`;
}

/** A corrupt entry is a cache miss: the next download replaces it. */
function readCacheEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(storage.getString(key) ?? 'null')).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
