import { countRemainingPages } from './finish-book';
import { getCurrentReadThrough } from './progress';
import { addSession, addSessionToReadThrough, type SessionEntry } from './session-log';
import { createSessionTimes, type SessionTimes } from './session-times';
import { calculateElapsedMinutes, calculateElapsedMs, type TimerState } from './timer';
import type { Book } from '../books/book';
import type { ChangeContext } from '../change-context';
import {
  getTimestampDate,
  type LocalDate,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toLocalDate,
} from '../local-date';

export function getTimerStartDate(timer: TimerState): LocalDate {
  return getTimestampDate(timer.startedAt);
}

/** Keeps a status that was set while the timer ran, because that move followed the reading. */
export function logTimerSession(
  book: Book,
  timer: TimerState,
  { endPage, hasEnteredEndPage, minutes, date }: SessionEntry,
  context: ChangeContext,
): Book {
  const times =
    date === getTimerStartDate(timer)
      ? createTimerTimes(timer, minutes ?? 0, context.now)
      : createSessionTimes(date, minutes, context.now);
  const fields = { id: getSessionId(timer), endPage, hasEnteredEndPage, minutes, ...times };
  const readThrough = getCurrentReadThrough(book);
  return readThrough === undefined
    ? addSession(book, fields, context)
    : addSessionToReadThrough(book, readThrough, fields);
}

export function hasTimerSession(book: Book, timer: TimerState): boolean {
  const sessionId = getSessionId(timer);
  return book.sessions.some(({ id }) => id === sessionId);
}

/** Never exceeds the pages left. Returns 0 when `pagesPerHour` is unknown. */
export function estimatePagesRead(
  book: Book,
  pagesPerHour: number | null,
  elapsedMs: number,
): number {
  const readPageCount = Math.floor(((pagesPerHour ?? 0) * elapsedMs) / MS_PER_HOUR);
  return book.pageCount === null
    ? readPageCount
    : Math.min(readPageCount, countRemainingPages(book));
}

// A deterministic id identifies a timer whose session was written but which was not cleared.
function getSessionId(timer: TimerState): string {
  return `timer:${timer.bookId}:${timer.startedAt}`;
}

/** Corrected `minutes` end the session earlier, so a timer left on overnight extends no streak. */
function createTimerTimes(timer: TimerState, minutes: number, now: Date): SessionTimes {
  const isShortened = minutes < calculateElapsedMinutes(timer, now);
  const readingMs = isShortened ? minutes * MS_PER_MINUTE : calculateElapsedMs(timer, now);
  const endInstant = new Date(Date.parse(timer.startedAt) + timer.pausedMs + readingMs);
  return {
    startedAt: timer.startedAt,
    endedAt: endInstant.toISOString(),
    startLocalDate: getTimerStartDate(timer),
    endLocalDate: toLocalDate(endInstant),
  };
}
