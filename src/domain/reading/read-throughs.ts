import type { ReadThrough, Session } from './session';
import type { Book } from '../books/book';
import type { LocalDate } from '../local-date';

export function getLatestReadThrough(book: Book): ReadThrough | undefined {
  return book.readThroughs[book.readThroughs.length - 1];
}

/** Oldest first. */
export function listReadThroughSessions(book: Book, readThroughId: string): Session[] {
  return book.sessions.filter((session) => session.readThroughId === readThroughId);
}

export function hasFinishedReadThrough(book: Book): boolean {
  return book.readThroughs.some(({ outcome }) => outcome === 'finished');
}

/** Replaces the read-throughs and recalculates `finishedAt`. */
export function setReadThroughs(book: Book, readThroughs: ReadThrough[]): Book {
  return { ...book, readThroughs, finishedAt: findLatestFinishDate(readThroughs) };
}

export function updateReadThrough(
  book: Book,
  readThroughId: string,
  changes: Partial<Omit<ReadThrough, 'id'>>,
): Book {
  return setReadThroughs(
    book,
    book.readThroughs.map((readThrough) =>
      readThrough.id === readThroughId ? { ...readThrough, ...changes } : readThrough,
    ),
  );
}

export function findLatestFinishDate(readThroughs: readonly ReadThrough[]): LocalDate | null {
  let latestDate: LocalDate | null = null;
  for (const { outcome, endedOn } of readThroughs) {
    if (outcome === 'finished' && endedOn !== null && endedOn > (latestDate ?? '')) {
      latestDate = endedOn;
    }
  }
  return latestDate;
}
