import { getLatestReadThrough, setReadThroughs } from './read-throughs';
import type { ReadThrough } from './session';
import type { Book, BookStatus } from '../books/book';
import { countDaysBetween } from '../local-date';
import { compareText } from '../text/compare-text';

export type ReadThroughDates = Pick<ReadThrough, 'startedOn' | 'endedOn'>;

export function getReadThroughStatus({ outcome }: ReadThrough): BookStatus {
  return outcome === 'inProgress' ? 'reading' : outcome;
}

/** Also removes its sessions. A started book takes the status of the latest remaining one. */
export function removeReadThrough(book: Book, readThroughId: string): Book {
  const sessions = book.sessions.filter((session) => session.readThroughId !== readThroughId);
  const readThroughs = book.readThroughs.filter(({ id }) => id !== readThroughId);
  const changedBook = setReadThroughs({ ...book, sessions }, readThroughs);
  if (book.status === 'wishlist' || book.status === 'tbr') return changedBook;

  const latestReadThrough = getLatestReadThrough(changedBook);
  const status = latestReadThrough ? getReadThroughStatus(latestReadThrough) : 'tbr';
  return { ...changedBook, status };
}

/** The open read-through comes first, then the newest. Undated ones come last. */
export function sortReadThroughs(readThroughs: readonly ReadThrough[]): ReadThrough[] {
  const isOpen = ({ outcome }: ReadThrough): boolean => outcome === 'inProgress';
  const getSortDate = ({ startedOn, endedOn }: ReadThrough): string => endedOn ?? startedOn ?? '';
  return [...readThroughs]
    .reverse()
    .sort(
      (first, second) =>
        Number(isOpen(second)) - Number(isOpen(first)) ||
        compareText(getSortDate(second), getSortDate(first)),
    );
}

/** Counts the first and the last day. Returns null when either date is unknown. */
export function countReadThroughDays({ startedOn, endedOn }: ReadThroughDates): number | null {
  return startedOn === null || endedOn === null ? null : countDaysBetween(startedOn, endedOn) + 1;
}
