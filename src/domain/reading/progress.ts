import { getLatestReadThrough } from './read-throughs';
import type { ReadThrough, Session } from './session';
import type { Book } from '../books/book';

/** The position in a book's current read-through. */
export interface Progress {
  currentPage: number;
  minutesRead: number;
  /** From 0 to 1, or null when the book's length is unknown. */
  fraction: number | null;
}

/** Returns undefined for an unread book, and for a finished one moved back to TBR. */
export function getCurrentReadThrough(book: Book): ReadThrough | undefined {
  const readThrough = getLatestReadThrough(book);
  const isEarlierFinish = readThrough?.outcome === 'finished' && book.status !== 'finished';
  return isEarlierFinish ? undefined : readThrough;
}

/** Returns the sessions of the current read-through, oldest first. */
export function listCurrentSessions(book: Book): Session[] {
  const readThroughId = getCurrentReadThrough(book)?.id;
  return book.sessions.filter((session) => session.readThroughId === readThroughId);
}

export function calculateProgress(book: Book): Progress {
  const readThrough = getCurrentReadThrough(book);
  if (readThrough === undefined) {
    return { currentPage: 0, minutesRead: 0, fraction: calculateFraction(book, 0, 0) };
  }

  const sessions = listCurrentSessions(book);
  const lastPage = sessions[sessions.length - 1]?.endPage ?? readThrough.startPage;
  const minutesRead = sessions.reduce((sum, session) => sum + (session.minutes ?? 0), 0);
  if (book.status === 'finished') {
    return { currentPage: book.pageCount ?? lastPage, minutesRead, fraction: 1 };
  }
  return {
    currentPage: lastPage,
    minutesRead,
    fraction: calculateFraction(book, lastPage, minutesRead),
  };
}

/** Returns null when the book's length is unknown. An audiobook's position is `minutesRead`. */
export function calculateFraction(
  book: Book,
  currentPage: number,
  minutesRead: number,
): number | null {
  const isAudiobook = book.format === 'audio';
  const position = isAudiobook ? minutesRead : currentPage;
  const length = isAudiobook ? book.durationMinutes : book.pageCount;
  return length === null ? null : Math.min(1, position / length);
}
