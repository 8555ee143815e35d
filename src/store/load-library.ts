import type { Book } from '@/domain/books/book';
import { DEFAULT_RECORDS } from '@/domain/library-records';
import { buildActivity } from '@/domain/reading/activity';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import { indexBooksById, type LibraryState } from './library-state';
import { BOOK_KEY_PREFIX } from './storage-keys';

/**
 * Reads every record. It checks only their shape: validating each field with zod would multiply
 * the launch time.
 */
export function loadLibrary(storage: KeyValueStorage): LibraryState {
  const unreadableKeys: string[] = [];

  const books: Book[] = [];
  for (const key of storage.getAllKeys()) {
    if (!key.startsWith(BOOK_KEY_PREFIX)) continue;
    const value = parseJson(storage.getString(key) ?? '');
    if (hasBookShape(value)) books.push(value);
    else unreadableKeys.push(key);
  }

  const storedRecords: Record<string, unknown> = {};
  for (const [key, defaultValue] of Object.entries(DEFAULT_RECORDS)) {
    const text = storage.getString(key);
    if (text === undefined) continue;
    const value = parseJson(text);
    if (hasSameShape(value, defaultValue)) storedRecords[key] = value;
    else unreadableKeys.push(key);
  }

  return {
    ...DEFAULT_RECORDS,
    ...storedRecords,
    books,
    bookIndexById: indexBooksById(books),
    activity: buildActivity(books),
    unreadableKeys,
  };
}

/** Returns undefined for invalid JSON, which the caller reports in `unreadableKeys`. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function hasBookShape(value: unknown): value is Book {
  const book = value as Partial<Book> | null | undefined;
  return (
    typeof book?.id === 'string' &&
    typeof book.title === 'string' &&
    Array.isArray(book.authors) &&
    Array.isArray(book.shelfIds) &&
    isObject(book.sortIndexByShelfId) &&
    Array.isArray(book.moods) &&
    Array.isArray(book.readThroughs) &&
    Array.isArray(book.sessions) &&
    Array.isArray(book.quotes) &&
    Array.isArray(book.quoteCards) &&
    Array.isArray(book.notes) &&
    Array.isArray(book.loans)
  );
}

function hasSameShape(value: unknown, defaultValue: unknown): boolean {
  if (defaultValue === null) return value !== undefined;
  return isObject(value) && Array.isArray(value) === Array.isArray(defaultValue);
}

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}
