import type { Book } from '../books/book';

export interface LibraryContents {
  bookCount: number;
  sessionCount: number;
  quoteCount: number;
  noteCount: number;
}

export function countContents(books: readonly Book[]): LibraryContents {
  const contents = { bookCount: books.length, sessionCount: 0, quoteCount: 0, noteCount: 0 };
  for (const { sessions, quotes, notes } of books) {
    contents.sessionCount += sessions.length;
    contents.quoteCount += quotes.length;
    contents.noteCount += notes.length;
  }
  return contents;
}
