import type { Book } from '@/domain/books/book';
import { type LocalDate, MS_PER_MINUTE } from '@/domain/local-date';
import { createTimer } from '@/domain/reading/timer';

import { buildBook, buildSession } from './book';
import { NOW } from './change-context';

/** Builds a book in Reading with one session per date. Each session's id is its date. */
export function buildReadingBook(
  endPageByDate: Record<LocalDate, number> = {},
  overrides: Partial<Book> = {},
) {
  const sessions = Object.entries(endPageByDate).map(([date, endPage], index, entries) =>
    buildSession({
      id: date,
      startLocalDate: date,
      startPage: entries[index - 1]?.[1] ?? 0,
      endPage,
    }),
  );
  return buildBook({ status: 'reading', sessions, ...overrides });
}

export function buildRunningTimer(book: Book, elapsedMinutes: number) {
  return createTimer(book.id, new Date(NOW.getTime() - elapsedMinutes * MS_PER_MINUTE));
}
