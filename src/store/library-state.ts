import type { Book } from '@/domain/books/book';
import type { LibraryRecords } from '@/domain/library-records';
import type { Activity } from '@/domain/reading/activity';

export interface LibraryState extends LibraryRecords {
  /** In no particular order. An unchanged book keeps its object identity. */
  books: readonly Book[];
  /** Maps a book id to its index in `books`. Editing a book does not copy it. */
  bookIndexById: ReadonlyMap<string, number>;
  /** Derived from `books`, and never stored. */
  activity: Activity;
  /** The storage keys whose values could not be read. Their values stay in storage. */
  unreadableKeys: readonly string[];
}

export function selectBook(state: LibraryState, bookId: string): Book | undefined {
  const bookIndex = state.bookIndexById.get(bookId);
  return bookIndex === undefined ? undefined : state.books[bookIndex];
}

export function indexBooksById(books: readonly Book[]): Map<string, number> {
  const bookIndexById = new Map<string, number>();
  books.forEach((book, index) => bookIndexById.set(book.id, index));
  return bookIndexById;
}
