import { findPageBounds } from './page-bounds';
import { calculateProgress, listCurrentSessions } from './progress';
import { updateReadThrough } from './read-throughs';
import { logSession } from './session-log';
import type { Book } from '../books/book';
import { moveToFinished } from '../books/book-status';
import type { ChangeContext } from '../change-context';
import { type LocalDate, toLocalDate } from '../local-date';

/** True when the sessions cover the whole of a book that is not yet marked finished. */
export function hasReachedEnd(book: Book): boolean {
  return book.status !== 'finished' && calculateProgress(book).fraction === 1;
}

/** Returns 0 for an audiobook and for a book without a page count. */
export function countRemainingPages(book: Book): number {
  if (book.format === 'audio' || book.pageCount === null) return 0;
  return Math.max(0, book.pageCount - calculateProgress(book).currentPage);
}

/** False when a session is dated after `today`, as after a time zone change. */
export function canLogRemainingPages(book: Book, today: LocalDate): boolean {
  return countRemainingPages(book) > 0 && findPageBounds(book, today).nextSession === undefined;
}

/** Dates the finish by the session that reached the end, which may be backdated, or else today. */
export function finishBook(book: Book, context: ChangeContext): Book {
  const finishedBook = moveToFinished(book, context);
  const lastSession = listCurrentSessions(book).at(-1);
  if (lastSession === undefined || !hasReachedEnd(book)) return finishedBook;
  return updateReadThrough(finishedBook, lastSession.readThroughId, {
    endedOn: lastSession.endLocalDate,
  });
}

/** Logs the remaining pages today, then finishes the book. Requires `canLogRemainingPages`. */
export function finishWithRemainingPages(book: Book, context: ChangeContext): Book {
  const endPage = calculateProgress(book).currentPage + countRemainingPages(book);
  const entry = { endPage, minutes: null, date: toLocalDate(context.now) };
  return finishBook(logSession(book, entry, context), context);
}
