import { listCurrentSessions } from './progress';
import type { Book } from '../books/book';

/** Returns the books in Reading, most recently read first. */
export function listCurrentBooks(books: readonly Book[]): Book[] {
  return books
    .filter((book) => book.status === 'reading')
    .map((book) => ({
      book,
      lastReadMs: Date.parse(listCurrentSessions(book).at(-1)?.endedAt ?? book.updatedAt),
    }))
    .sort((first, second) => second.lastReadMs - first.lastReadMs)
    .map(({ book }) => book);
}
