import { z } from 'zod';

import { getLatestReadThrough, setReadThroughs } from './read-throughs';
import type { ReadThrough } from './session';
import type { Book, BookStatus } from '../books/book';
import { STATUS_LABELS } from '../books/book-labels';
import { countDaysBetween, createDateFieldSchema, type LocalDate } from '../local-date';
import { compareText } from '../text/compare-text';
import { formatShortDate } from '../text/format-date';
import { formatCount } from '../text/format-number';

export type ReadThroughDates = Pick<ReadThrough, 'startedOn' | 'endedOn'>;

export function createReadThroughDatesSchema(
  today: LocalDate,
): z.ZodType<ReadThroughDates, ReadThroughDates> {
  const dateSchema = createDateFieldSchema(today).nullable();
  return z
    .object({ startedOn: dateSchema, endedOn: dateSchema })
    .refine(
      ({ startedOn, endedOn }) => startedOn === null || endedOn === null || startedOn <= endedOn,
      { path: ['startedOn'], message: "The start can't be after the finish." },
    );
}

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

export function formatReadThroughDates(
  { startedOn, endedOn }: ReadThroughDates,
  today: LocalDate,
): string {
  if (startedOn === null) return endedOn === null ? 'No date' : formatShortDate(endedOn, today);
  const startText = formatShortDate(startedOn, today);
  if (endedOn === null) return `Started ${startText}`;
  return endedOn === startedOn ? startText : `${startText} – ${formatShortDate(endedOn, today)}`;
}

/** Gives `Finished in 12 days`, or the status alone when the duration is unknown. */
export function describeReadThroughOutcome(readThrough: ReadThrough): string {
  const { startedOn, endedOn, outcome } = readThrough;
  const label = STATUS_LABELS[getReadThroughStatus(readThrough)];
  if (outcome !== 'finished' || startedOn === null || endedOn === null) return label;
  return `${label} in ${formatCount(countDaysBetween(startedOn, endedOn) + 1, 'day')}`;
}
