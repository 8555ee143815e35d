import { countSessionPages } from './daily-totals';
import type { Session } from './session';
import type { Book } from '../books/book';
import { formatCount, formatMinutes, formatNumber } from '../text/format-number';

/** Gives `p. 174–198 · 32 min`, or `Listened for 32 min` or `Read for 32 min` without pages. */
export function describeSession(book: Book, session: Session): string {
  const duration = formatMinutes(session.minutes ?? 0);
  if (countSessionPages(session) === 0) {
    return `${book.format === 'audio' ? 'Listened' : 'Read'} for ${duration}`;
  }
  const pageRange = `p. ${formatNumber(session.startPage)}–${formatNumber(session.endPage)}`;
  return session.minutes ? `${pageRange} · ${duration}` : pageRange;
}

/** Gives `24 pages · 32 min`, omitting a part that is 0. */
export function formatReadingAmount(readPageCount: number, minutes: number): string {
  const parts = [];
  if (readPageCount > 0) parts.push(formatCount(readPageCount, 'page'));
  if (minutes > 0) parts.push(formatMinutes(minutes));
  return parts.join(' · ');
}
