export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const BOOK_KEY_PREFIX = 'book:';

export function getBookKey(bookId: string): string {
  return BOOK_KEY_PREFIX + bookId;
}

/** Returns the key that preserves the unreadable value of `key` once `key` is overwritten. */
export function getQuarantineKey(key: string): string {
  return `unreadable:${key}`;
}
