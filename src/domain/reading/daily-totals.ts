import { createEmptyTotals, type ReadingTotals } from './reading-totals';
import type { ReadThrough, Session } from './session';
import type { Book } from '../books/book';
import type { LocalDate } from '../local-date';

/** The null key holds the finishes that have no date. */
export type TotalsByDate = Map<LocalDate | null, ReadingTotals>;

/** Decides which day each page, minute and finish counts on. Every statistic derives from it. */
export function calculateDailyTotals(books: readonly Book[]): TotalsByDate {
  const totalsByDate: TotalsByDate = new Map();
  books.forEach((book) => {
    book.sessions.forEach((session) => countSession(totalsByDate, session));
    book.readThroughs.forEach((readThrough) => countFinish(totalsByDate, book, readThrough));
  });
  return totalsByDate;
}

/** Independent of the book's current format: a session logged on an audiobook spans no pages. */
export function countSessionPages(session: Session): number {
  return session.endPage - session.startPage;
}

/** Pace uses only these sessions. */
export function hasPagesAndMinutes(session: Session): boolean {
  return (session.minutes ?? 0) > 0 && countSessionPages(session) > 0;
}

function countSession(totalsByDate: TotalsByDate, session: Session): void {
  const pages = countSessionPages(session);
  const minutes = session.minutes ?? 0;
  if (pages === 0 && minutes === 0) return;

  const totals = getOrCreateTotals(totalsByDate, session.startLocalDate);
  totals.loggedPages += pages;
  totals.minutes += minutes;
  totals.streakSessionCount += 1;
  if (hasPagesAndMinutes(session)) {
    totals.timedPages += pages;
    totals.timedMinutes += minutes;
  }
  if (session.endLocalDate !== session.startLocalDate) {
    getOrCreateTotals(totalsByDate, session.endLocalDate).streakSessionCount += 1;
  }
}

function countFinish(totalsByDate: TotalsByDate, book: Book, readThrough: ReadThrough): void {
  if (readThrough.outcome !== 'finished') return;
  const totals = getOrCreateTotals(totalsByDate, readThrough.endedOn);
  totals.finishedCount += 1;
  totals.unloggedPages += countUnloggedPages(book, readThrough);
}

function countUnloggedPages(book: Book, readThrough: ReadThrough): number {
  if (book.format === 'audio' || book.pageCount === null) return 0;
  const lastSession = book.sessions.findLast(
    ({ readThroughId }) => readThroughId === readThrough.id,
  );
  return Math.max(0, book.pageCount - (lastSession?.endPage ?? readThrough.startPage));
}

function getOrCreateTotals(totalsByDate: TotalsByDate, date: LocalDate | null): ReadingTotals {
  let totals = totalsByDate.get(date);
  if (totals === undefined) {
    totals = createEmptyTotals();
    totalsByDate.set(date, totals);
  }
  return totals;
}
