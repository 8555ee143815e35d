import { getLatestReadThrough } from './read-throughs';
import type { Book } from '../books/book';

/** The position in a book's current read-through. */
export interface Progress {
  currentPage: number;
  minutesRead: number;
  /** From 0 to 1, or null when the book's length is unknown. */
  fraction: number | null;
}

export function calculateProgress(book: Book): Progress {
  const readThrough = getLatestReadThrough(book);
  // A finished book that was moved back to TBR waits for a new read-through.
  const isUnstarted =
    readThrough === undefined || (readThrough.outcome === 'finished' && book.status !== 'finished');
  if (isUnstarted) {
    return { currentPage: 0, minutesRead: 0, fraction: calculateFraction(book, 0, 0) };
  }

  const sessions = book.sessions.filter((session) => session.readThroughId === readThrough.id);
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

function calculateFraction(book: Book, currentPage: number, minutesRead: number): number | null {
  const isAudiobook = book.format === 'audio';
  const position = isAudiobook ? minutesRead : currentPage;
  const length = isAudiobook ? book.durationMinutes : book.pageCount;
  return length === null ? null : Math.min(1, position / length);
}
