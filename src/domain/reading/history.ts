import type { Activity } from './activity';
import type { Session } from './session';
import type { Book } from '../books/book';
import type { LocalDate } from '../local-date';
import { compareText } from '../text/compare-text';

/** How many days the Log tab loads at a time. */
export const HISTORY_PAGE_DAY_COUNT = 14;

/** A session or, without `session`, the finish of a read-through. */
export interface HistoryEntry {
  id: string;
  book: Book;
  session: Session | null;
}

export interface HistoryDay {
  date: LocalDate;
  /** Finishes first, then sessions from the latest. */
  entries: HistoryEntry[];
}

/** Returns the latest `dayCount` dates with reading or a finish, newest first. */
export function listRecentActiveDates(activity: Activity, dayCount: number): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const monthKey of Object.keys(activity.daysByMonth).sort().reverse()) {
    dates.push(...listActiveDates(activity, monthKey));
    if (dates.length >= dayCount) break;
  }
  return dates.slice(0, dayCount);
}

/** Returns the dates of one month that have reading or a finish, newest first. */
export function listActiveDates(activity: Activity, monthKey: string): LocalDate[] {
  return Object.keys(activity.daysByMonth[monthKey] ?? {})
    .sort()
    .reverse();
}

/** Returns what was read on each of `dates`, in their order. It omits a date without entries. */
export function listHistoryDays(books: readonly Book[], dates: readonly LocalDate[]): HistoryDay[] {
  const days = dates.map((date): HistoryDay => ({ date, entries: [] }));
  const entriesByDate = new Map(days.map(({ date, entries }) => [date, entries]));
  const [earliestDate = ''] = [...dates].sort();

  for (const book of books) {
    if (findLastReadDate(book) < earliestDate) continue;
    for (const session of book.sessions) {
      entriesByDate
        .get(session.startLocalDate)
        ?.push({ id: `${book.id}:${session.id}`, book, session });
    }
    for (const { id, outcome, endedOn } of book.readThroughs) {
      if (outcome === 'finished' && endedOn !== null) {
        entriesByDate.get(endedOn)?.push({ id: `${book.id}:${id}`, book, session: null });
      }
    }
  }

  for (const { entries } of days) entries.sort(compareEntries);
  return days.filter(({ entries }) => entries.length > 0);
}

/** Returns the date of the book's latest session or finish, or '' without either. */
function findLastReadDate({ sessions, finishedAt }: Book): string {
  const sessionDate = sessions[sessions.length - 1]?.startLocalDate ?? '';
  return finishedAt !== null && finishedAt > sessionDate ? finishedAt : sessionDate;
}

function compareEntries(
  { session: first }: HistoryEntry,
  { session: second }: HistoryEntry,
): number {
  if (first === null || second === null) return Number(first !== null) - Number(second !== null);
  return compareText(second.endedAt, first.endedAt) || second.endPage - first.endPage;
}
