import { buildActivity } from './activity';
import { calculateProgress } from './progress';
import { calculatePagesPerHour, type ReadingTotals } from './reading-totals';
import type { Book } from '../books/book';

/**
 * Returns the pages per hour of the book's timed sessions or, without any, of `libraryTotals`.
 * Returns null for an audiobook, and when no session has been timed.
 */
export function calculateBookPace(book: Book, libraryTotals: ReadingTotals): number | null {
  if (book.format === 'audio') return null;
  return (
    calculatePagesPerHour(buildActivity([book]).allTime) ?? calculatePagesPerHour(libraryTotals)
  );
}

/** Returns null when the book's length or `pagesPerHour` is unknown. */
export function estimateMinutesLeft(book: Book, pagesPerHour: number | null): number | null {
  const totalMinutes = estimateTotalMinutes(book, pagesPerHour);
  if (totalMinutes === null) return null;
  const { fraction, minutesRead } = calculateProgress(book);
  return fraction === null
    ? Math.max(0, totalMinutes - minutesRead)
    : Math.round(totalMinutes * (1 - fraction));
}

function estimateTotalMinutes(book: Book, pagesPerHour: number | null): number | null {
  if (book.format === 'audio') return book.durationMinutes ?? book.estMinutes;
  if (book.estMinutes !== null) return book.estMinutes;
  if (book.pageCount === null || pagesPerHour === null) return null;
  return (book.pageCount * 60) / pagesPerHour;
}
